import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';

import { advanceTime } from '../../../../testing/appDriver.js';
import { createCourse, createSchool } from '../../../../testing/fixtures.js';
import { createTestPlatform } from '../../../../testing/testPlatform.js';
import { SchoolContext } from '../../../navigation/SchoolContext.js';
import { ServicesContext } from '../../../services/ServicesContext.js';
import { createAppServices } from '../../../services/createAppServices.js';
import { CourseDetail } from '../CourseDetail.js';

const course = createCourse();

async function renderPreview() {
  const services = createAppServices(createTestPlatform());
  const school = createSchool();
  function Providers({ children }) {
    return (
      <ServicesContext value={services}>
        <QueryClientProvider client={services.queryClient}>
          <SchoolContext value={school}>
            <NavigationContainer>{children}</NavigationContainer>
          </SchoolContext>
        </QueryClientProvider>
      </ServicesContext>
    );
  }
  render(<CourseDetail course={course} isPreview />, { wrapper: Providers });
  await advanceTime();
}

test('the preview has the figures and the distribution', async () => {
  await renderPreview();

  expect(screen.getByRole('button', { name: 'A rate 50.0%' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'GPA 3.10' })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /^Grade distribution: A 50.0%/ })).toBeOnTheScreen();
});

test('Back stays mounted when the content replaces the preview', async () => {
  await renderPreview();
  const backButton = screen.getByRole('button', { name: 'Back' });

  screen.rerender(<CourseDetail course={course} isPreview={false} />);
  await advanceTime();

  expect(backButton).toBeOnTheScreen();
});
