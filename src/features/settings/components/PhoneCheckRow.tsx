import { type ReactElement, useState } from 'react';
import { checkPhone } from '@/services/analyser/checkPhone';
import { SettingsRow } from '@/components/common/SettingsRow';

const CHECKING = 'Checking…';

/** Development builds only. */
export function PhoneCheckRow(): ReactElement {
  const [report, setReport] = useState('Analyses a test pattern, and reports frames, timing and speed');

  function check(): void {
    if (report === CHECKING) return;
    setReport(CHECKING);
    checkPhone().then(setReport, (error: Error) => setReport(`Failed: ${error.message}`));
  }

  return <SettingsRow label="Check this phone" help={report} onPress={check} />;
}
