import { OTPInput, type SlotProps } from 'input-otp-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/ui/icon';
import { Column, Row } from '../../components/ui/stack';
import { Text } from '../../components/ui/text';
import { radii, sizes, spacing } from '../../config/theme';
import { useTheme } from '../../hooks/use-theme';
import { INVITE_CODE_LENGTH, normaliseInviteCode } from '../../schema/invite-code';

/** A typed space or hyphen is ignored instead of filling a cell. */
const NO_SEPARATORS = /^[^\s-]+$/;

/** Pasted text is appended to what was typed, so a whole pasted code is at the end. */
function extractPastedCode(text: string): string {
  return normaliseInviteCode(text).slice(-INVITE_CODE_LENGTH);
}

interface InviteCodeFieldProps {
  errorMessage?: string;
  onChange: (inviteCode: string) => void;
  onSubmit: () => void;
}

export function InviteCodeField({
  errorMessage,
  onChange,
  onSubmit,
}: InviteCodeFieldProps): ReactElement {
  const hasError = errorMessage !== undefined;
  return (
    <Column>
      <OTPInput
        aria-label="Invite code"
        // The library's defaults hide the field's role from TalkBack and block long-press to paste.
        accessibilityRole={undefined}
        pointerEvents={undefined}
        maxLength={INVITE_CODE_LENGTH}
        inputMode="text"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        clearTextOnFocus={false}
        pattern={NO_SEPARATORS}
        pasteTransformer={extractPastedCode}
        onChange={onChange}
        onSubmitEditing={onSubmit}
        style={[StyleSheet.absoluteFill, styles.input]}
        render={({ slots }) => (
          <Row aria-hidden gap="xs">
            {slots.map((slot, index) => (
              <Cell
                key={index}
                slot={slot}
                hasError={hasError}
                startsGroup={index === INVITE_CODE_LENGTH / 2}
              />
            ))}
          </Row>
        )}
      />
      {hasError && (
        <Row accessible role="alert" aria-live="polite" gap="sm">
          <Icon name="error" color="error" size={20} />
          <Text variant="caption" weight="semibold" color="error" style={styles.error}>
            {errorMessage}
          </Text>
        </Row>
      )}
    </Column>
  );
}

interface CellProps {
  slot: SlotProps;
  hasError: boolean;
  startsGroup: boolean;
}

function Cell({ slot, hasError, startsGroup }: CellProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.cell,
        startsGroup && styles.groupStart,
        { borderColor: hasError ? colors.error : colors.inputBorder },
        slot.isActive && {
          borderWidth: 2,
          borderColor: colors.primary,
          backgroundColor: colors.surfaceTint,
        },
      ]}
    >
      <Text variant="heading">{slot.char?.toUpperCase()}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // TalkBack skips a view whose opacity is 0.
  input: { opacity: 0.01, color: 'transparent' },
  cell: {
    flex: 1,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.input,
  },
  groupStart: { marginLeft: spacing.sm },
  error: { flex: 1 },
});
