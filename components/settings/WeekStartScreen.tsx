import type { ReactElement } from 'react';
import { View } from 'react-native';
import { WEEKDAY_NAMES } from '@/constants/messages';
import { useStoreValue } from '@/contexts/ProjectStoreContext';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useSettingsUpdate } from '@/hooks/useSettingsUpdate';
import type { Weekday } from '@/types/model';
import { CanvasNote } from '../common/CanvasNote';
import { LabelRow } from '../common/LabelRow';
import { ScreenTitleBar } from '../navigation/ScreenTitleBar';
import { ScrollScreen } from '../navigation/ScrollScreen';

const WEEKDAYS: Weekday[] = [1, 2, 3, 4, 5, 6, 0];

export function WeekStartScreen(): ReactElement {
  const { weekStartsOn } = useStoreValue('settings');
  const saveSettings = useSettingsUpdate();
  const { submitForm } = useFormSubmission(false);

  return (
    <ScrollScreen
      header={<ScreenTitleBar title="Week starts on" summary="Settings" hasBackButton />}
    >
      <View role="radiogroup" aria-label="First day of the week">
        {WEEKDAYS.map((weekday, index) => (
          <LabelRow
            key={weekday}
            title={WEEKDAY_NAMES[weekday]}
            isSelected={weekday === weekStartsOn}
            isFirst={index === 0}
            isLast={index === WEEKDAYS.length - 1}
            onPress={() => submitForm(() => saveSettings({ weekStartsOn: weekday }))}
          />
        ))}
      </View>
      <CanvasNote>This decides which deadlines are due this week.</CanvasNote>
    </ScrollScreen>
  );
}
