import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, StyleSheet, Text, View } from 'react-native';

import { SIZES, SPACING, TYPOGRAPHY } from '@/design/tokens';
import { useColors } from '@/design/useColors';
import type { DateTimeInputProps } from '@/device/adapters';
import { getToday, LOCAL_FORMATS } from '@/domain/dates';
import { formatDate } from '@/i18n/format';

export function NativeDateTimeInput({
  mode,
  label,
  value,
  maximumDate,
  onChange,
}: DateTimeInputProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const date = value ? dayjs(mode === 'date' ? value : `${getToday()}T${value}`) : dayjs();
  const pickerProps = {
    mode,
    value: date.toDate(),
    maximumDate: maximumDate ? dayjs(maximumDate).endOf('day').toDate() : undefined,
    onValueChange: (_event: unknown, selectedDate: Date) =>
      onChange(dayjs(selectedDate).format(LOCAL_FORMATS[mode])),
  };

  if (Platform.OS === 'ios' && value) {
    return (
      <View style={styles.input}>
        <DateTimePicker
          {...pickerProps}
          display="compact"
          accentColor={colors.primary}
          aria-label={label}
        />
      </View>
    );
  }

  // The iOS control cannot be empty, so there the first tap gives it a value.
  const openPicker = (): void =>
    Platform.OS === 'ios'
      ? onChange(date.format(LOCAL_FORMATS[mode]))
      : DateTimePickerAndroid.open(pickerProps);
  const text = value ? formatDate(date.valueOf(), mode) : t('common.choose');
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={text}
      android_ripple={{ color: colors.border }}
      style={styles.input}
      onPress={openPicker}
    >
      <Text style={[TYPOGRAPHY.body, { color: value ? colors.text : colors.textSecondary }]}>
        {text}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    alignItems: 'flex-start',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
});
