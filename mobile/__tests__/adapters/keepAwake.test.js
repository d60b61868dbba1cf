// Tests the keepAwake adapter's call to expo-keep-awake.
import { renderHook } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { keepAwake } from '../../adapters/keepAwake.js';

jest.mock('expo-keep-awake');

test('useKeepAwake suppresses the error of a failed deactivation', () => {
  renderHook(keepAwake.useKeepAwake);

  expect(useKeepAwake).toHaveBeenCalledWith(undefined, { suppressDeactivateWarnings: true });
});
