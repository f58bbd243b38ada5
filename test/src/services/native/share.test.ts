import { Platform } from 'react-native';
import NativeShare from 'react-native-share/lib/commonjs/codegenSpec/NativeRNShare';
import { createNativeShare } from '../../../../src/services/native/share';

// Only the native module is mocked, so that the library's own handling of a cancel runs.
jest.mock('react-native-share/lib/commonjs/codegenSpec/NativeRNShare', () => ({
  getConstants: () => ({}),
  open: jest.fn(),
}));

const MESSAGE = 'طلب سكن اجتماعي\nhttps://jalon.example/s/social-housing?lang=ar';

describe.each(['android', 'ios'])('on %s', platform => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
    NativeShare.open.mockResolvedValue({ success: true });
  });

  test('hands the message unchanged to the share sheet', async () => {
    await createNativeShare().shareText(MESSAGE);
    expect(NativeShare.open.mock.lastCall[0].message).toBe(MESSAGE);
  });

  test('resolves to true once shared', async () => {
    expect(await createNativeShare().shareText(MESSAGE)).toBe(true);
  });

  test('resolves to false on cancel', async () => {
    NativeShare.open.mockResolvedValue({ success: false, message: 'CANCELED' });
    expect(await createNativeShare().shareText(MESSAGE)).toBe(false);
  });

  test('rejects when the share sheet fails', async () => {
    NativeShare.open.mockRejectedValue(new Error('not_available'));
    await expect(createNativeShare().shareText(MESSAGE)).rejects.toThrow('not_available');
  });
});
