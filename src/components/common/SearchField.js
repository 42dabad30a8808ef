import { TextInput, View } from 'react-native';

import { useIsTextLarge } from '../../theme/useFontScale.js';
import { createStylesHook, useTheme } from '../../theme/useTheme.js';

import { AppText, MAXIMUM_FONT_SCALE } from './AppText.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { Touchable } from './Touchable.js';

/**
 * A text field for searching or filtering. `label` is the accessibility label. When the text is
 * large, it omits the icon and replaces `placeholder` with one word, since the field cannot wrap.
 */
export function SearchField({
  label,
  placeholder,
  value,
  onChangeText,
  onClear = () => onChangeText(''),
  style,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={[styles.frame, styles.content, isTextLarge && styles.withoutIcon, style]}>
      {!isTextLarge && <Icon name="search" size={20} />}
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={isTextLarge ? 'Search' : placeholder}
        value={value}
        onChangeText={onChangeText}
        returnKeyType="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.text}
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && <IconButton icon="close" label="Clear text" onPress={onClear} isPlain />}
    </View>
  );
}

/** Looks like a SearchField and opens the screen that has one. */
export function SearchFieldButton({ label, placeholder, onPress }) {
  const styles = useStyles();
  return (
    <Touchable borderless aria-label={label} onPress={onPress} style={styles.frame}>
      <View style={styles.content}>
        <Icon name="search" size={20} />
        <AppText variant="input" color="secondaryText" style={styles.placeholder}>
          {placeholder}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, radii, sizes, spacing, typography }) => ({
  frame: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  content: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
  },
  withoutIcon: { paddingLeft: 0 },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingLeft: spacing.md,
    marginRight: spacing.sm,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  placeholder: { flex: 1, paddingLeft: spacing.md, paddingVertical: spacing.sm },
}));
