import { View } from 'react-native';

import { useIsTextLarge } from '../../theme/useFontScale.js';
import { createStylesHook, useTheme } from '../../theme/useTheme.js';

import { AppText, Caption } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/** A pressable row for a card. `leading` is an element; `trailingIcon` is an icon name or null. */
export function ListRow({
  title,
  description,
  value,
  leading,
  trailingIcon = 'chevronRight',
  ...touchableProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  return (
    <Touchable
      aria-label={[title, description, value].filter(Boolean).join(', ')}
      {...touchableProps}
    >
      <View style={styles.row}>
        {leading}
        <View style={styles.text}>
          <AppText variant={description ? 'bodyStrong' : 'body'}>{title}</AppText>
          {description ? <Caption>{description}</Caption> : null}
          {value && isTextLarge ? <Caption>{value}</Caption> : null}
        </View>
        {value && !isTextLarge ? <Caption style={styles.value}>{value}</Caption> : null}
        {trailingIcon && <Icon name={trailingIcon} size={18} color={colors.secondaryText} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ sizes, spacing }) => ({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  value: { maxWidth: '50%', textAlign: 'right' },
}));
