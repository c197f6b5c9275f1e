import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { About } from '@/components/settings/About';
import { NewPerDayField } from '@/components/settings/NewPerDayField';
import { ResetDialog } from '@/components/settings/ResetDialog';
import { Button } from '@/components/ui/Button';
import { Group } from '@/components/ui/Group';
import { PickerRow } from '@/components/ui/PickerRow';
import { Screen } from '@/components/ui/Screen';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { TopBar } from '@/components/ui/TopBar';
import { progressState } from '@/stores/progress';
import { changeSettings } from '@/stores/settings';
import { DAY_START_HOUR, RETENTION_PERCENT, valuesWithin } from '@/study/settings';
import { hourText } from '@/study/wording';

const RETENTIONS = valuesWithin(RETENTION_PERCENT).map((value) => ({ label: `${value}%`, value }));
const HOURS = valuesWithin(DAY_START_HOUR).map((value) => ({ label: hourText(value), value }));

export function SettingsScreen(): ReactElement {
  const settings = useStore(progressState, (progress) => progress.settings);
  const [isResetting, setResetting] = useState(false);
  return (
    <Screen header={<TopBar title="Settings" />}>
      <Group caption="Study">
        <NewPerDayField value={settings.newPerDay} />
        <PickerRow
          icon="pulse-outline"
          label="Target retention"
          hint="Higher means more reviews"
          items={RETENTIONS}
          value={Math.round(settings.targetRetention * 100)}
          onChange={(percent) => changeSettings({ targetRetention: percent / 100 })}
        />
        <PickerRow
          icon="moon-outline"
          label="Day start hour"
          items={HOURS}
          value={settings.dayStartHour}
          onChange={(dayStartHour) => changeSettings({ dayStartHour })}
        />
        <ToggleRow
          icon="phone-portrait-outline"
          label="Haptics"
          isOn={settings.haptics}
          onChange={(haptics) => changeSettings({ haptics })}
        />
      </Group>
      <About />
      <Button kind="danger" label="Reset all progress" onPress={() => setResetting(true)} />
      {isResetting && <ResetDialog onClose={() => setResetting(false)} />}
    </Screen>
  );
}
