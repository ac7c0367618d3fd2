import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { fontFamilies, radii, sizes, spacing, typography } from '../../config/theme';
import { useTheme } from '../../hooks/use-theme';
import { Icon } from './icon';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChange}
        style={[styles.input, { color: colors.text, borderColor: colors.inputBorder }]}
      />
      <View style={styles.icon}>
        <Icon name="search" color="textMuted" size={20} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: {
    minHeight: sizes.touchTarget,
    paddingLeft: sizes.touchTarget,
    paddingRight: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.input,
    fontFamily: fontFamilies.medium,
    fontSize: typography.body.fontSize,
  },
  icon: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
});
