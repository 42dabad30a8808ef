import { render, screen } from '@testing-library/react-native';

import { FontScaleProvider } from '../../../theme/useFontScale.js';
import { AppText } from '../AppText.js';

function renderText(fontScale, textProps) {
  render(
    <FontScaleProvider fontScale={fontScale}>
      <AppText {...textProps}>Text</AppText>
    </FontScaleProvider>,
  );
  return screen.getByText('Text');
}

test('lets the system scale body text to 200%', () => {
  const text = renderText(2, { variant: 'body' });

  expect(text).toHaveProp('allowFontScaling', true);
  expect(text).toHaveStyle({ fontSize: 15, lineHeight: 21 });
});

test("fixes the font size and line height at the variant's maximum scale", () => {
  const text = renderText(2, { variant: 'title' });

  expect(text).toHaveProp('allowFontScaling', false);
  expect(text).toHaveStyle({ fontSize: 34 * 1.3, lineHeight: 40 * 1.3 });
});

test('keeps the default size when allowFontScaling is false', () => {
  const text = renderText(2, { variant: 'title', allowFontScaling: false });

  expect(text).toHaveProp('allowFontScaling', false);
  expect(text).toHaveStyle({ fontSize: 34, lineHeight: 40 });
});
