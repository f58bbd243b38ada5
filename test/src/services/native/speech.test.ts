import { EventEmitter } from 'node:events';
import Speech from '@mhpdev/react-native-speech';
import { Platform } from 'react-native';
import { createNativeSpeech } from '../../../../src/services/native/speech';

jest.mock('@mhpdev/react-native-speech', () => ({}));

const VOICE = { id: 'ar-local', languageTag: 'ar', requiresNetwork: false };
let engine;
let speech;

function createSubscriber(eventName) {
  return listener => {
    engine.on(eventName, listener);
    return { remove: () => engine.off(eventName, listener) };
  };
}

function flushPromises() {
  return new Promise(setImmediate);
}

function isPending(promise) {
  return Promise.race([promise.then(() => false), flushPromises().then(() => true)]);
}

async function listUtterances(text) {
  const result = speech.speakText(text, VOICE);
  while (await isPending(result)) engine.emit('finish', { id: Speech.speak.mock.lastCall[0] });
  return Speech.speak.mock.calls.map(([utterance]) => utterance);
}

beforeEach(() => {
  engine = new EventEmitter();
  Object.assign(Speech, {
    maxInputLength: 21,
    // The id of an utterance is its text.
    speak: jest.fn(async text => text),
    stop: jest.fn(async () => {}),
    onFinish: createSubscriber('finish'),
    onStopped: createSubscriber('stopped'),
    onError: createSubscriber('error'),
  });
  speech = createNativeSpeech();
});

describe.each([
  { platform: 'android', rate: 1, maxInputLength: 4000 },
  { platform: 'ios', rate: 0.5, maxInputLength: Number.MAX_VALUE },
])('on $platform', ({ platform, rate, maxInputLength }) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
    Speech.maxInputLength = maxInputLength;
  });

  test('speaks with the given voice at normal speed, even in silent mode', async () => {
    await listUtterances('text');
    expect(Speech.speak.mock.calls).toEqual([
      ['text', { voice: 'ar-local', language: 'ar', rate, silentMode: 'ignore' }],
    ]);
  });

  test.each(['finish', 'stopped'])('resolves on a %s event that precedes the id', async name => {
    const result = speech.speakText('text', VOICE);
    engine.emit(name, { id: 'text' });
    expect(await isPending(result)).toBe(false);
  });

  test.each(['finish', 'stopped', 'error'])("ignores another utterance's %s event", async name => {
    const result = speech.speakText('text', VOICE);
    engine.emit(name, { id: 'other' });
    expect(await isPending(result)).toBe(true);
  });

  test('rejects on an error event', async () => {
    const result = speech.speakText('text', VOICE);
    engine.emit('error', { id: 'text' });
    await expect(result).rejects.toThrow('Speech failed with voice ar-local');
  });

  test('rejects when the engine refuses the utterance', async () => {
    Speech.speak.mockRejectedValue(new Error('The requested voice is not available'));
    await expect(speech.speakText('text', VOICE)).rejects.toThrow('not available');
  });

  test('stopSpeaking stops the engine and resolves without waiting for an event', async () => {
    const result = speech.speakText('text', VOICE);
    speech.stopSpeaking();
    expect(Speech.stop).toHaveBeenCalledTimes(1);
    expect(await isPending(result)).toBe(false);
  });

  test('speaks again after stopSpeaking', async () => {
    speech.stopSpeaking();
    expect(await listUtterances('text')).toEqual(['text']);
  });

  test('removes its listeners', async () => {
    await listUtterances('text');
    expect(engine.eventNames()).toEqual([]);
  });
});

describe('a text over maxInputLength', () => {
  test.each([
    ['a line break', ['one two\n', 'three four five six']],
    ['a space', ['one two three four ', 'five six']],
    ['the limit', ['a'.repeat(20), 'a'.repeat(20), 'a']],
  ])('is split at %s', async (_boundary, expected) => {
    expect(await listUtterances(expected.join(''))).toEqual(expected);
  });

  test('is not continued after stopSpeaking', async () => {
    const result = speech.speakText('one two three four five six', VOICE);
    speech.stopSpeaking();
    await result;
    expect(Speech.speak).toHaveBeenCalledTimes(1);
  });
});
