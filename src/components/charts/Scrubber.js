import { useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

// A drag scrubs once it is clearly horizontal. A vertical one is left to the scroll view.
const ACTIVATION_DISTANCE = 6;
const VERTICAL_FAILURE_DISTANCE = 10;

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const STEPS_BY_ACTION = { increment: 1, decrement: -1 };

/**
 * Makes a chart respond to a tap or horizontal drag with `onScrub(x)`, and to a screen reader's
 * adjust gestures with `onStep(1 or -1)`. `onDragChange(isDragging)` and onScrub must be stable.
 */
export function Scrubber({ testID, label, valueText, onScrub, onDragChange, onStep, children }) {
  const gesture = useMemo(() => {
    const reportPosition = ({ x }) => onScrub(x);
    return Gesture.Race(
      Gesture.Pan()
        .withTestId(`${testID}-pan`)
        .runOnJS(true)
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-VERTICAL_FAILURE_DISTANCE, VERTICAL_FAILURE_DISTANCE])
        .onStart((event) => {
          onDragChange(true);
          reportPosition(event);
        })
        .onUpdate(reportPosition)
        .onFinalize(() => onDragChange(false)),
      Gesture.Tap().runOnJS(true).maxDistance(VERTICAL_FAILURE_DISTANCE).onStart(reportPosition),
    );
  }, [testID, onScrub, onDragChange]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        // role="slider" would override this and has no trait on iOS.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => onStep(STEPS_BY_ACTION[nativeEvent.actionName])}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
