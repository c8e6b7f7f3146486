import { useEffect, useState } from 'react';
import { useClips } from './ClipsContext';

type KeptClip = 'loading' | 'missing' | 'unreadable' | { uri: string; bytes: number; posterUri?: string };

/** Opens a kept clip, and makes a poster that is deleted when the component unmounts. */
export function useKeptClip(name: string, posterSec: number): KeptClip {
  const clips = useClips();
  const [clip, setClip] = useState<KeptClip>('loading');

  useEffect(() => {
    const held = clips.holdKeptClip(name);
    const open = async (): Promise<void> => {
      const bytes = await clips.keptSize(name);
      if (bytes === null) return setClip('missing');
      const uri = await held.uri();
      setClip({ uri, bytes });
      setClip({ uri, bytes, posterUri: await held.still(posterSec).catch(() => undefined) });
    };
    open().catch(() => setClip('unreadable'));
    return () => void held.release();
  }, [clips, name, posterSec]);

  return clip;
}
