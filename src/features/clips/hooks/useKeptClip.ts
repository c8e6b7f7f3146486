import { useEffect, useState } from 'react';
import { Image } from 'react-native';
import { useClips } from './ClipsContext';

interface Poster {
  stillUri: string;
  /** The clip's width over its height. A player reports the shape before rotation, but a still is upright. */
  aspect: number;
}

type KeptClip = 'loading' | 'missing' | 'unreadable' | { uri: string; bytes: number; poster?: Poster };

function measurePoster(stillUri: string): Promise<Poster> {
  return new Promise((resolve, reject) =>
    Image.getSize(stillUri, (width, height) => resolve({ stillUri, aspect: width / height }), reject),
  );
}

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
      const poster = await held
        .still(posterSec)
        .then(measurePoster)
        .catch(() => undefined);
      setClip({ uri, bytes, poster });
    };
    open().catch(() => setClip('unreadable'));
    return () => void held.release();
  }, [clips, name, posterSec]);

  return clip;
}
