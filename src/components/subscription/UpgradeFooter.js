import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { createStylesHook } from '../../theme/useTheme.js';
import { AppText } from '../common/AppText.js';
import { TextButton } from '../common/TextButton.js';

/** Restore, the legal links and the renewal terms that the stores require beside a purchase. */
export function UpgradeFooter({ subscription }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isRestoring = subscription.runningName === 'restore';

  function renderLegalLink(label, documentId) {
    const openDocument = () => navigation.navigate('Legal', { documentId });
    return <TextButton role="link" label={label} variant="caption" onPress={openDocument} />;
  }

  return (
    <View>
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
      <AppText variant="small" color="secondaryText" isCentered>
        Renews automatically at this price until you cancel in the store.
      </AppText>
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
