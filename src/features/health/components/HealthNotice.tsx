import type { ReactElement } from 'react';
import { EmptyState } from '@/components/common/EmptyState';
import { OpenSettingsButton } from '@/components/common/OpenSettingsButton';
import { Button } from '@/components/ui/button';

interface Notice {
  title: string;
  help: string;
  connectLabel?: string;
  linksToSettings?: boolean;
}

const NOTICES = {
  notConnected: {
    title: 'See your watch data here',
    help: 'Connect this phone’s health store to see sleep, steps and active energy beside your own log. They are only read, and never stored or sent.',
    connectLabel: 'Connect',
  },
  denied: {
    title: 'Health access is off',
    help: 'Allow sleep, steps and active energy to see them here.',
    connectLabel: 'Ask again',
    linksToSettings: true,
  },
  emptyOrDenied: {
    title: 'No data, or access is off',
    help: 'The health store returned nothing for these days.',
    linksToSettings: true,
  },
  incomplete: {
    title: 'Something missing?',
    help: 'For at least one of sleep, steps and active energy there is no data, or access is off.',
    linksToSettings: true,
  },
  unavailable: {
    title: 'Health data is not available',
    help: 'This device has no health store that the app can read.',
    linksToSettings: true,
  },
  failed: {
    title: 'Health data could not be read',
    help: 'The health store did not answer.',
    connectLabel: 'Try again',
    linksToSettings: true,
  },
  linkUnread: {
    title: 'This could not be read',
    help: 'The app could not read its own records. Nothing was changed or lost. Open this tab again.',
  },
} satisfies Record<string, Notice>;

interface HealthNoticeProps {
  status: keyof typeof NOTICES;
  settings?: { open: () => Promise<void>; directions: string };
  connecting: boolean;
  onConnect: () => void;
}

/** Says why health columns are missing, and what would bring them. */
export function HealthNotice({ status, settings, connecting, onConnect }: HealthNoticeProps): ReactElement {
  const { title, help, connectLabel, linksToSettings }: Notice = NOTICES[status];
  const link = linksToSettings ? settings : undefined;
  return (
    <EmptyState title={title} help={link ? `${help} ${link.directions}` : help}>
      {link && <OpenSettingsButton open={link.open} />}
      {connectLabel && (
        <Button
          label={connectLabel}
          variant={link ? 'outline' : 'primary'}
          busy={connecting}
          onPress={onConnect}
        />
      )}
    </EmptyState>
  );
}
