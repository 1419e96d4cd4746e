import { FakeAudioSession } from '../../dev/fakes/FakeAudioSession';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { FakeSpeaker } from '../../dev/fakes/FakeSpeaker';
import { createSpeechQueue } from '../../src/services/speechQueue';

function createQueue() {
  const clock = new FakeClock();
  const speaker = new FakeSpeaker(clock);
  const audioSession = new FakeAudioSession(clock);
  const queue = createSpeechQueue({ speaker, audioSession, clock, getLanguage: () => 'en' });
  const eventTypes: string[] = [];
  queue.subscribe(({ type }) => eventTypes.push(type));
  speaker.durationMs = 1000;
  const getSpoken = () => speaker.getUtterances().map(({ text, timeMs }) => `${text}@${timeMs}`);
  return { clock, speaker, audioSession, queue, eventTypes, getSpoken };
}

it('lets a reply interrupt a sentence, and resolves the interrupted one', async () => {
  const { clock, queue, getSpoken } = createQueue();
  const first = queue.speakSentence('first', 'reply');
  await clock.advanceTime(200);
  void queue.speakSentence('second', 'reply');
  await first;
  expect(getSpoken()).toEqual(['first@0', 'second@200']);
});

it('speaks a reminder after the number and the reply before it', async () => {
  const { clock, queue, getSpoken } = createQueue();
  queue.speakNumber(5);
  void queue.speakSentence('reminder', 'reminder');
  await clock.advanceTime(500);
  void queue.speakSentence('reply', 'reply');
  await clock.advanceTime(3000);
  expect(getSpoken()).toEqual(['5@0', 'reply@500', 'reminder@1500']);
});

it('reports one end for consecutive sentences', async () => {
  const { clock, queue, eventTypes } = createQueue();
  void queue.speakSentence('reply', 'reply');
  void queue.speakSentence('reminder', 'reminder');
  await clock.advanceTime(3000);
  expect(eventTypes).toEqual(['sentenceStart', 'sentenceStart', 'sentenceEnd']);
});

it('speaks a held reminder on release', async () => {
  const { clock, queue, getSpoken } = createQueue();
  queue.setRemindersHeld(true);
  void queue.speakSentence('reminder', 'reminder');
  await clock.advanceTime(2000);
  queue.setRemindersHeld(false);
  expect(getSpoken()).toEqual(['reminder@2000']);
});

it('drops and resolves a reminder that is held for 5 s', async () => {
  const { clock, queue, getSpoken } = createQueue();
  queue.setRemindersHeld(true);
  const reminder = queue.speakSentence('reminder', 'reminder');
  await clock.advanceTime(5000);
  await reminder;
  queue.setRemindersHeld(false);
  expect(getSpoken()).toEqual([]);
});

it('drops a number that falls inside a sentence', async () => {
  const { clock, queue, getSpoken } = createQueue();
  void queue.speakSentence('reply', 'reply');
  queue.speakNumber(3);
  await clock.advanceTime(2000);
  queue.speakNumber(4);
  expect(getSpoken()).toEqual(['reply@0', '4@2000']);
});

it('replaces a slow number with the next one', async () => {
  const { clock, speaker, queue, getSpoken } = createQueue();
  speaker.durationMs = 1300;
  for (const value of [1, 2, 3]) {
    queue.speakNumber(value);
    await clock.advanceTime(1000);
  }
  expect(getSpoken()).toEqual(['1@0', '2@1000', '3@2000']);
});

it('stops a sentence whose completion does not arrive in time', async () => {
  const { clock, speaker, queue, eventTypes } = createQueue();
  speaker.durationMs = 60_000;
  const sentence = queue.speakSentence('Count 20', 'reply');
  await clock.advanceTime(4000);
  await sentence;
  expect(speaker.isSpeaking()).toBe(false);
  expect(eventTypes).toEqual(['sentenceStart', 'sentenceEnd']);
});

it('clears the current sentence and the queued ones', async () => {
  const { clock, speaker, queue, getSpoken } = createQueue();
  const sentences = [
    queue.speakSentence('reply', 'reply'),
    queue.speakSentence('later', 'reminder'),
  ];
  queue.clearSpeech();
  expect(speaker.isSpeaking()).toBe(false);
  await Promise.all(sentences);
  await clock.advanceTime(3000);
  expect(getSpoken()).toEqual(['reply@0']);
});

it('beeps for numbers and skips sentences without a voice', async () => {
  const { speaker, audioSession, queue, getSpoken } = createQueue();
  speaker.languagesWithoutVoice = ['en'];
  expect(await queue.prepareVoice()).toBe(false);
  await queue.speakSentence('reply', 'reply');
  queue.speakNumber(1);
  expect(getSpoken()).toEqual([]);
  expect(audioSession.getSounds()).toEqual([{ name: 'beep', timeMs: 0 }]);
});
