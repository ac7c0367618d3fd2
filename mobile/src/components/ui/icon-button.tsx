import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, sizes } from '../../config/theme';
import { useTheme } from '../../hooks/use-theme';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isActive?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isActive = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = isActive ? colors.primary : colors.background;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor, borderColor: colors.border },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon
        name={icon}
        size={20}
        color={isActive ? 'onPrimary' : 'text'}
        variant={isActive ? 'Bold' : 'Linear'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radii.chip,
  },
  disabled: { opacity: 0.35 },
});
