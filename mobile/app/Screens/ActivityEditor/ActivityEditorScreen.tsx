import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { TextField } from '@Components/Form/fields';
import { ConflictCard } from '@Components/Schedule/ConflictCard';
import { MissingActivity } from '@Components/Schedule/MissingActivity';
import { Screen } from '@Components/Screen';
import { Stack } from '@Components/Stack';
import { useActivityTypes } from '@Hooks/useActivityTypes';
import { useScheduleText } from '@Hooks/useScheduleText';
import { useTranslation } from '@Hooks/useTranslation';
import { hasAddress } from '@planner/core/schedule/activityType';
import { isOneOfSeries } from '@planner/core/schedule/draft';
import { repeats } from '@planner/core/schedule/timing';
import { memo, useRef } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

import { CheckStatus } from './Components/CheckStatus';
import { PlaceField, ReminderField, TypeField } from './Components/DetailFields';
import { RepeatFields } from './Components/RepeatFields';
import { TimeFields } from './Components/TimeFields';
import { useActivityEditor } from './hooks/useActivityEditor';
import { type EditorStart, useEditorStart } from './hooks/useEditorStart';
import { useTimingInput } from './hooks/useTimingInput';

export default function ActivityEditorScreen() {
  const start = useEditorStart();
  return start ? <Editor start={start} /> : <MissingActivity isLoading={start === undefined} />;
}

const Editor = memo(function Editor({ start }: { start: EditorStart }) {
  const { t } = useTranslation();
  const text = useScheduleText();
  const scroll = useRef<ScrollView>(null);
  const conflictTop = useRef(0);

  function showConflict() {
    Keyboard.dismiss();
    scroll.current?.scrollTo({ y: conflictTop.current });
  }

  const { form, typeId, timing, conflict, wasRefused, save } = useActivityEditor(
    start,
    showConflict,
  );
  const input = useTimingInput(form);
  const type = useActivityTypes().typeOf({ typeId });
  const { control } = form;
  const tint = type.color;
  const { target } = start;
  const assignment = target?.activity.assignment;
  const isOne = target !== null && isOneOfSeries(target);
  const newTitle = hasAddress(type.kind) ? 'newVisit' : 'newActivity';

  return (
    <Screen
      title={t(`schedule.editor.${target ? 'edit' : newTitle}`)}
      tint={tint}
      scrollRef={scroll}
      footer={
        <>
          {timing && conflict !== undefined && (
            <CheckStatus
              conflict={conflict}
              isSeries={repeats(timing)}
              wasRefused={wasRefused}
              onShow={showConflict}
            />
          )}
          <Button label={t('common.save')} tint={tint} onPress={() => save()} />
        </>
      }
    >
      {assignment ? (
        <>
          <Banner
            icon="business"
            title={start.draft.title}
            message={t('schedule.editor.assigned', { company: assignment.companyName })}
          />
          <TypeField form={form} type={type} />
          <ReminderField form={form} type={type} />
        </>
      ) : (
        <>
          <Stack
            gap="md"
            onLayout={({ nativeEvent }) => (conflictTop.current = nativeEvent.layout.height)}
          >
            {target && repeats(target.activity.timing) && (
              <Banner
                icon="repeat"
                message={t(`schedule.editor.${isOne ? 'onlyThis' : 'allFuture'}`, {
                  day: text.date(target.day),
                })}
              />
            )}
            <TextField
              control={control}
              name="title"
              label={t('schedule.editor.title')}
              placeholder={t('schedule.editor.titleExample')}
              tint={tint}
            />
            <TypeField form={form} type={type} />
            {hasAddress(type.kind) && <PlaceField form={form} type={type} />}
            <TimeFields control={control} input={input} timing={timing} tint={tint} />
            {!isOne && <RepeatFields control={control} input={input} timing={timing} tint={tint} />}
          </Stack>
          {timing && conflict && (
            <ConflictCard
              conflict={conflict}
              wanted={timing}
              onSkip={save}
              onFreeTime={(free) => {
                input.setSlot(free);
                save();
              }}
            />
          )}
          <ReminderField form={form} type={type} />
          <TextField
            control={control}
            name="notes"
            label={t('schedule.editor.notes')}
            tint={tint}
            multiline
          />
        </>
      )}
    </Screen>
  );
});
