import { View } from 'react-native';

import { createStylesHook } from '../../theme/useTheme.js';
import { AppText } from '../common/AppText.js';
import { CardList } from '../common/Card.js';

/** A card of short explanations. Each of `sections` is `{ title, text }`. */
export function TextSections({ sections }) {
  const styles = useStyles();
  return (
    <CardList>
      {sections.map(({ title, text }) => (
        <View key={title} style={styles.section}>
          <AppText variant="figure" role="heading">
            {title}
          </AppText>
          <AppText color="secondaryText">{text}</AppText>
        </View>
      ))}
    </CardList>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  section: { gap: spacing.xs, padding: spacing.lg },
}));
