import { useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CardList } from '../../src/components/common/Card.js';
import { ErrorNotice } from '../../src/components/common/ErrorNotice.js';
import { SectionHeading } from '../../src/components/common/Headings.js';
import { ListRow } from '../../src/components/common/ListRow.js';
import { OptionList } from '../../src/components/common/OptionSheet.js';
import { Sheet } from '../../src/components/common/Sheet.js';
import { showToast } from '../../src/stores/toastStore.js';
import { ThemeProvider } from '../../src/theme/ThemeProvider.js';
import { lightTheme } from '../../src/theme/themes.js';

const BEHAVIOR_OPTIONS = [
  { value: 'succeed', label: 'Purchases succeed' },
  { value: 'cancel', label: 'Purchases are cancelled' },
  { value: 'fail', label: 'Purchases fail' },
  { value: 'pending', label: 'Purchases stay pending' },
  { value: 'unavailable', label: 'Plans fail to load' },
];
const TAB_HEIGHT = 48;

function DevSheet({ controls, resetFreeSearches, onBehaviorChange, onClose }) {
  const [errorMessage, setErrorMessage] = useState(null);

  function selectBehavior(behavior) {
    controls.setBehavior(behavior);
    onBehaviorChange();
    onClose();
  }

  function renderAction(title, action, successMessage) {
    async function runAction() {
      try {
        await action();
        onClose();
        showToast(successMessage);
      } catch (error) {
        setErrorMessage(error.message);
      }
    }
    return <ListRow title={title} trailingIcon={null} onPress={runAction} />;
  }

  return (
    <Sheet isVisible title="Dev control" onClose={onClose}>
      {errorMessage && <ErrorNotice message={errorMessage} />}
      <CardList>
        {renderAction('Reset free searches', resetFreeSearches, 'Free searches reset')}
        {controls.hasPendingPurchase() &&
          renderAction('Approve the pending purchase', controls.approvePendingPurchase, 'Approved')}
        {renderAction('Buy on another device', controls.addRemotePurchase, 'Now restore purchases')}
        {renderAction('Expire the subscription', controls.expireSubscription, 'Expired')}
      </CardList>
      <SectionHeading title="Test store" />
      <OptionList
        options={BEHAVIOR_OPTIONS}
        selectedValue={controls.getBehavior()}
        onSelect={selectBehavior}
      />
    </Sheet>
  );
}

/** A tab in the right gutter, where it covers no control, that opens the test store's settings. */
export function DevControl(sheetProps) {
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Dev control"
        onPress={() => setIsOpen(true)}
        style={styles.tab}
      >
        <Text allowFontScaling={false} style={styles.label}>
          DEV
        </Text>
      </Pressable>
    );
  }
  return (
    <View style={StyleSheet.absoluteFill}>
      <SafeAreaProvider>
        <ThemeProvider>
          <DevSheet {...sheetProps} onClose={() => setIsOpen(false)} />
        </ThemeProvider>
      </SafeAreaProvider>
    </View>
  );
}

const { colors, radii, spacing, typography } = lightTheme;

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    top: '60%',
    right: 0,
    width: spacing.lg,
    height: TAB_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.checkbox,
    borderBottomLeftRadius: radii.checkbox,
    backgroundColor: colors.secondaryText,
  },
  label: {
    width: TAB_HEIGHT,
    fontSize: typography.small.fontSize,
    textAlign: 'center',
    color: colors.onAccent,
    transform: [{ rotate: '-90deg' }],
    pointerEvents: 'none',
  },
});
