import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { en } from '../../src/i18n/en';

export function getHeading(name) {
  return screen.getByRole('heading', { name });
}

export function queryHeading(name) {
  return screen.queryByRole('heading', { name });
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

export function getToast() {
  return screen.getByTestId('toast');
}

/** Returns the labels of the declaration buttons on the screen, sorted, with disabled ones marked. */
export function getOfferedActions() {
  const actionLabels = Object.values(en.action);
  return screen
    .getAllByRole('button')
    .filter(({ props }) => actionLabels.includes(props.accessibilityLabel))
    .map(({ props }) =>
      props.accessibilityState.disabled
        ? `${props.accessibilityLabel} (disabled)`
        : props.accessibilityLabel,
    )
    .sort();
}

/** Returns what a screen reader was asked to say, oldest first. */
export function getAnnouncements() {
  return AccessibilityInfo.announceForAccessibility.mock.calls.map(([text]) => text);
}
