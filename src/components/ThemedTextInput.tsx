import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';
import { FONT_SCALE_LIMITS } from '../theme/metrics';
import { darkPalette } from '../theme/palette';
import { usePalette } from '../theme/usePalette';

export interface ThemedTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A TextInput whose iOS keyboard follows the app's appearance and language settings. */
export function ThemedTextInput(props: ThemedTextInputProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <TextInput
      {...props}
      maxFontSizeMultiplier={FONT_SCALE_LIMITS.content}
      placeholderTextColor={palette.textTertiary}
      keyboardAppearance={palette === darkPalette ? 'dark' : 'light'}
      // A number pad has no return key. React Native adds a button, with an English label by default.
      inputAccessoryViewButtonLabel={t(
        props.returnKeyType === 'next' ? 'common.next' : 'common.done',
      )}
    />
  );
}
