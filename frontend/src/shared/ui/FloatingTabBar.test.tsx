import { render, screen, userEvent } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import { FloatingTabBar } from './FloatingTabBar';

async function show(labels: string[], width: number, fontScale: number) {
  Dimensions.set({ window: { width, height: 640, scale: 2, fontScale } });
  const onSelect = jest.fn();
  await render(
    <FloatingTabBar
      tabs={labels.map((label) => ({ key: label, label, icon: 'tent' }))}
      activeKey={labels[0]}
      onSelect={onSelect}
    />
  );
  const { fontSize } = StyleSheet.flatten(
    screen.getByText(labels[0]).props.style
  );
  return { onSelect, fontSize };
}

const german = ['Übersicht', 'Reisen', 'Unterkünfte', 'Fahrzeuge'];
const french = ['Tableau de bord', 'Voyages', 'Hébergements', 'Véhicules'];

test('marks the active tab and reports a pressed one', async () => {
  const { onSelect } = await show(german, 390, 1);
  expect(screen.getByRole('tab', { selected: true })).toHaveTextContent(
    'Übersicht'
  );
  await userEvent.press(screen.getByRole('tab', { name: 'Reisen' }));
  expect(onSelect).toHaveBeenCalledWith('Reisen');
});

test('labels follow large text where there is room', async () => {
  expect((await show(german, 390, 1.3)).fontSize).toBeCloseTo(14.3);
});

test('long labels on a small phone stay at a size that fits', async () => {
  const { fontSize } = await show(french, 320, 1.3);
  expect(fontSize).toBeGreaterThan(10);
  expect(fontSize).toBeLessThan(11);
});
