import { explainFigure } from '@gradeline/domain/figureExplanations';
import { FIGURE_LABELS } from '@gradeline/domain/supportedFigures';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { useSchool } from '../../navigation/SchoolContext.js';
import { createStylesHook } from '../../theme/useTheme.js';
import { AppText } from '../common/AppText.js';
import { CardList } from '../common/Card.js';
import { Sheet } from '../common/Sheet.js';

function FigureExplanation({ figureName, summary, course, department }) {
  const styles = useStyles();
  const school = useSchool();
  const paragraphs = explainFigure(figureName, summary, { course, school, department });
  return (
    <CardList>
      {paragraphs.map(({ heading, text }) => (
        <View key={heading} accessible style={styles.paragraph}>
          <AppText variant="bodyStrong">{heading}</AppText>
          <AppText color="secondaryText">{text}</AppText>
        </View>
      ))}
    </CardList>
  );
}

/**
 * Makes a figure, drawn by `children`, open its explanation. `valueText` is spoken after its name.
 * `course` is needed where the figure may be unsupported, and `department` adds the baseline.
 */
export function FigureButton({ valueText, style, children, ...explanationProps }) {
  const styles = useStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const figureLabel = FIGURE_LABELS[explanationProps.figureName];
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${figureLabel} ${valueText}`}
        accessibilityHint="Explains this figure"
        onPress={() => setIsSheetVisible(true)}
        style={({ pressed }) => [styles.button, pressed && styles.pressed, style]}
      >
        {children}
      </Pressable>
      <Sheet
        isVisible={isSheetVisible}
        title={`About this ${figureLabel}`}
        onClose={() => setIsSheetVisible(false)}
      >
        <FigureExplanation {...explanationProps} />
      </Sheet>
    </>
  );
}

const useStyles = createStylesHook(({ opacities, sizes, spacing }) => ({
  button: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: opacities.pressed },
  paragraph: { gap: spacing.xs / 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
