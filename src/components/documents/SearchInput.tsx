import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useInputStyle } from '@/components/forms/useInputStyle';
import { Icon } from '@/components/ui/Icon';
import { SIZES, SPACING } from '@/design/tokens';
import { useColors } from '@/design/useColors';

interface SearchInputProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchInput({ label, value, onChange }: SearchInputProps): ReactNode {
  const colors = useColors();
  const inputStyle = useInputStyle();
  return (
    <View style={styles.container}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChange}
        returnKeyType="search"
        autoCorrect={false}
        clearButtonMode="while-editing"
        style={[inputStyle, styles.input]}
      />
      <View style={styles.icon}>
        <Icon name="search-outline" color="textSecondary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center', marginHorizontal: SPACING.lg, marginTop: SPACING.lg },
  input: { paddingHorizontal: SIZES.touchTarget },
  icon: { position: 'absolute', left: 14, pointerEvents: 'none' },
});
