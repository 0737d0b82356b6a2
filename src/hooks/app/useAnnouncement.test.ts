import {renderHook} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {useAnnouncement} from './useAnnouncement';

describe('useAnnouncement', () => {
  it('announces a message once, when it appears', () => {
    const {rerender} = renderHook(useAnnouncement, {initialProps: undefined});

    rerender('Only 10 left');
    rerender('Only 10 left');

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ['Only 10 left'],
    ]);
  });
});
