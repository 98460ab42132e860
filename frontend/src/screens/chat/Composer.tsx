import { MAX_PROMPT_LENGTH } from '@fragrant-path/knowledge/api/limits';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { Button } from '../../components/base/Button';
import { Gradient } from '../../components/base/Gradient';
import { Icon } from '../../components/base/Icon';
import { Row } from '../../components/base/Layout';
import { FieldError, ScaledTextInput } from '../../components/base/TextField';
import { Touchable } from '../../components/base/Touchable';
import { colors, radii } from '../../theme/tokens';

interface ComposerProps {
  placeholder: string;
  text: string;
  onChangeText: (text: string) => void;
  /** The length of the whole prompt, selected chips included. */
  promptLength: number;
  hasConsent: boolean;
  isBlocked: boolean;
  onSend: () => void;
}

export function Composer({
  placeholder,
  text,
  onChangeText,
  promptLength,
  hasConsent,
  isBlocked,
  onSend,
}: ComposerProps): ReactElement {
  const isTooLong = promptLength > MAX_PROMPT_LENGTH;
  const isSendDisabled = isBlocked || isTooLong || promptLength === 0;
  return (
    <>
      {isTooLong && (
        <FieldError
          message={`${promptLength}/${MAX_PROMPT_LENGTH} characters. Shorten your message to send it.`}
        />
      )}
      <Row align="flex-end">
        <ScaledTextInput
          multiline
          aria-label="Your message"
          placeholder={placeholder}
          value={text}
          onChangeText={onChangeText}
          style={styles.input}
        />
        {hasConsent && (
          <Touchable aria-label="Send" disabled={isSendDisabled} onPress={onSend}>
            <Gradient name="action" style={styles.sendButton}>
              <Icon name="send" size={22} color="textOnGradient" />
            </Gradient>
          </Touchable>
        )}
      </Row>
      {!hasConsent && (
        <Button label="Agree and send" isDisabled={isSendDisabled} onPress={onSend} />
      )}
      <AppText variant="label" color="textSecondary" isCentered>
        Educational only. Not diagnosis or treatment.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    maxHeight: 132,
    borderRadius: radii.option,
    borderWidth: 1,
    borderColor: colors.accentMark,
  },
  sendButton: {
    width: 48,
    height: 48,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
