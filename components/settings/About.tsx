import type { ReactElement } from 'react';

import { expo } from '@/app.json';
import { FieldRow } from '@/components/ui/FieldRow';
import { Group } from '@/components/ui/Group';

export function About(): ReactElement {
  return (
    <Group caption="About">
      <FieldRow
        icon="school-outline"
        label="Independent"
        hint="This app is an independent study aid. It is not tied to any company, certification body, exam operator or vendor."
      />
      <FieldRow
        icon="lock-closed-outline"
        label="Private"
        hint="The app collects no data. It has no account and makes no network calls, so your progress stays on this device."
      />
      <FieldRow icon="git-network-outline" label={expo.name} hint={`Version ${expo.version}`} />
    </Group>
  );
}
