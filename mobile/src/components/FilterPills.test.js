import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';
import { FilterPills } from './FilterPills';

const OPTIONS = [
  { value: 'open', label: 'Open' },
  { value: 'cancelled', label: 'Cancelled' },
];

it('scrolls a newly selected pill to the middle of the screen', () => {
  render(<FilterPills options={OPTIONS} value="open" />);
  fireEvent(screen.getByText('Cancelled'), 'layout', { nativeEvent: { layout: { x: 950, width: 100 } } });

  screen.rerender(<FilterPills options={OPTIONS} value="cancelled" />);

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
    x: 1000 - Dimensions.get('window').width / 2,
  });
});
