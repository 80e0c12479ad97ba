import dayjs from 'dayjs';
import { getCalendars } from 'expo-localization';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ChoiceField } from '@/components/forms/ChoiceField';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { TextField } from '@/components/forms/TextField';
import { Row } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/Sheet';
import {
  type Pet,
  type Reminder,
  type ReminderCreate,
  reminderTypeValues,
  repeatValues,
} from '@/contract/api.gen';
import { getChangedFields } from '@/domain/changedFields';
import { LOCAL_FORMATS } from '@/domain/dates';
import { useAccount } from '@/hooks/useAccount';
import { useAppForm } from '@/hooks/useAppForm';
import { buildReminderCreation, buildReminderUpdate } from '@/services/reminders';
import { reminderFormSchema, type ReminderFormValues } from '@/validation/careForms';

const DATE_FIELD_WIDTH = 170;
const TIME_FIELD_WIDTH = 140;

interface ReminderSheetProps {
  /** The pets to choose from. */
  pets: Pet[];
  /** Absent for a new reminder. */
  reminder?: Reminder;
  onClose: () => void;
}

function getFormValues(pets: Pet[], reminder?: Reminder): ReminderFormValues {
  const dueAt = reminder ? dayjs(reminder.dueAt) : dayjs().add(1, 'day').hour(9).minute(0);
  return {
    petId: pets[0]?.id ?? '',
    title: reminder?.title ?? '',
    type: reminder?.type ?? 'vet',
    date: dueAt.format(LOCAL_FORMATS.date),
    time: dueAt.format(LOCAL_FORMATS.time),
    repeat: reminder?.repeat ?? 'none',
  };
}

function toReminderFields({
  date,
  time,
  ...fields
}: ReminderFormValues): Omit<ReminderCreate, 'id'> {
  return {
    ...fields,
    dueAt: dayjs(`${date}T${time}`).toISOString(),
    timeZone: getCalendars()[0].timeZone ?? 'UTC',
  };
}

export function ReminderSheet({ pets, reminder, onClose }: ReminderSheetProps): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const { fontScale } = useWindowDimensions();
  const [initialValues] = useState(() => getFormValues(pets, reminder));
  const form = useAppForm({
    schema: reminderFormSchema,
    defaultValues: initialValues,
    async onSubmit(values) {
      const fields = toReminderFields(values);
      const changedFields = getChangedFields(toReminderFields(initialValues), fields);
      // A new time is meant in the zone where the phone is now. Other edits keep the series' zone.
      if (changedFields.dueAt) changedFields.timeZone = fields.timeZone;
      await outbox.submitMutation(
        reminder ? buildReminderUpdate(reminder, changedFields) : buildReminderCreation(fields),
      );
      onClose();
    },
  });
  const { control } = form.methods;

  return (
    <Sheet
      title={reminder ? t('reminders.edit') : t('reminders.new')}
      isDirty={form.isDirty}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="title"
        label={t('common.title')}
        placeholder={t('reminders.titleExample')}
      />
      {pets.length > 1 && (
        <ChoiceField
          control={control}
          name="petId"
          label={t('reminders.pet')}
          options={pets.map((pet) => pet.id)}
          getLabel={(id) => pets.find((pet) => pet.id === id)?.name ?? ''}
        />
      )}
      <ChoiceField
        control={control}
        name="type"
        label={t('reminders.type')}
        options={reminderTypeValues}
        getLabel={(type) => t(`reminderTypes.${type}`)}
      />
      <Row wraps style={styles.dueAt}>
        <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: DATE_FIELD_WIDTH * fontScale }}>
          <DateTimeField control={control} name="date" label={t('common.date')} mode="date" />
        </View>
        <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: TIME_FIELD_WIDTH * fontScale }}>
          <DateTimeField control={control} name="time" label={t('common.time')} mode="time" />
        </View>
      </Row>
      <ChoiceField
        control={control}
        name="repeat"
        label={t('reminders.repeat')}
        options={repeatValues}
        getLabel={(repeat) => t(`repeats.${repeat}`)}
      />
      <SubmitButton form={form} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  dueAt: { alignItems: 'flex-start' },
});
