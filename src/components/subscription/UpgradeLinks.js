import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { createStylesHook } from '../../theme/useTheme.js';
import { TextButton } from '../common/TextButton.js';

/** Restore and the legal links, which the stores require beside a purchase. */
export function UpgradeLinks({ subscription }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isRestoring = subscription.runningName === 'restore';

  function renderLegalLink(label, documentId) {
    const openDocument = () => navigation.navigate('Legal', { documentId });
    return <TextButton role="link" label={label} variant="caption" onPress={openDocument} />;
  }

  return (
    <View style={styles.links}>
      <TextButton
        label={isRestoring ? 'Restoring…' : 'Restore purchases'}
        aria-busy={isRestoring}
        disabled={subscription.runningName !== null}
        onPress={subscription.restorePurchase}
      />
      <View style={styles.links}>
        {renderLegalLink('Terms', 'terms')}
        {renderLegalLink('Privacy', 'privacy')}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
}));
