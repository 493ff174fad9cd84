import { fireEvent, render, screen } from '@testing-library/react-native';
import { Txt } from '@/shared/components';
import { RecoveryBoundary } from './Recovery';

test('a render error shows the recovery screen, and trying again draws the screen', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  function Flaky() {
    if (broken) throw new Error('Cannot draw');
    return <Txt>Drawn</Txt>;
  }
  render(
    <RecoveryBoundary>
      <Flaky />
    </RecoveryBoundary>,
  );
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  broken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Drawn')).toBeOnTheScreen();
});
