import { render, screen } from '@testing-library/react-native';

import { ProgressRing } from '@/components/ui';

test.each([
  [0.5, 50],
  [Number.NaN, 0],
  [2, 100],
])('reports a progress of %d as %d percent', (progress, expected) => {
  render(<ProgressRing label="Packed" progress={progress} />);

  expect(screen.getByRole('progressbar', { name: 'Packed' })).toHaveAccessibilityValue({
    now: expected,
  });
});
