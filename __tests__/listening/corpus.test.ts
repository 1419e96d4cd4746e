import { BUNDLED_VOCABULARIES, readFixtureRows } from '../../scripts/voice/evaluation';
import { LANGUAGES, type Language } from '../../src/domain/language';
import type { Interpretation } from '../../src/domain/voice/interpretTranscripts';
import { parseCommands } from '../../src/domain/voice/parser/parseCommands';
import {
  INITIAL_RECOGNITION_STATE,
  type RecognitionEvent,
} from '../../src/domain/voice/recognitionState';
import { getNextDeadlineMs, reduceRecognition } from '../../src/domain/voice/reduceRecognition';

const WORD_INTERVAL_MS = 250;
const REP_INTERVAL_MS = 2000;

type TimedEvent = [delayMs: number, event: RecognitionEvent];

/** Replays `events` in an open session on the phone microphone, and returns what is committed. */
function replayEvents(language: Language, events: TimedEvent[]): Interpretation[] {
  const interpretations: Interpretation[] = [];
  let state = INITIAL_RECOGNITION_STATE;
  let nowMs = 0;

  function sendEvent(event: RecognitionEvent) {
    const transition = reduceRecognition(state, event, {
      nowMs,
      getVocabulary: () => BUNDLED_VOCABULARIES[language],
    });
    state = transition.state;
    for (const effect of transition.effects) {
      if (effect.type === 'report' && effect.outcome.type === 'speech')
        interpretations.push(effect.outcome.interpretation);
    }
  }

  function advanceTime(durationMs: number) {
    const endMs = nowMs + durationMs;
    while ((getNextDeadlineMs(state) ?? Infinity) <= endMs) {
      nowMs = getNextDeadlineMs(state)!;
      sendEvent({ type: 'timeout' });
    }
    nowMs = endMs;
  }

  sendEvent({ type: 'enable', languageTags: [language] });
  sendEvent({ type: 'routeChange', route: 'phone' });
  sendEvent({ type: 'start' });
  for (const [delayMs, event] of events) {
    advanceTime(delayMs);
    sendEvent(event);
  }
  advanceTime(2000);
  return interpretations;
}

function createResult(transcript: string, isFinal: boolean): RecognitionEvent {
  return { type: 'result', transcripts: [transcript], isFinal };
}

describe.each(LANGUAGES)('every fixture phrase in %s', (language) => {
  const rows = readFixtureRows()
    .filter((row) => row.language === language)
    .map(({ transcript }) => {
      const { commands } = parseCommands(transcript, BUNDLED_VOCABULARIES[language]);
      return { transcript, expected: commands.length > 0 ? [{ type: 'commands', commands }] : [] };
    });
  const selectCommands = (results: Interpretation[]) =>
    results.filter(({ type }) => type === 'commands');

  it('has the same effect, once, when it arrives word by word', () => {
    expect(rows.length).toBeGreaterThan(70);
    for (const { transcript, expected } of rows) {
      const words =
        transcript.match(language === 'zh' ? /(?:[\d.:]+|\D)[\s，。,]*/g : /\S+\s*/g) ?? [];
      const results = replayEvents(language, [
        ...words.map((_, index): TimedEvent => [
          WORD_INTERVAL_MS,
          createResult(words.slice(0, index + 1).join(''), false),
        ]),
        [1500, createResult(transcript, true)],
      ]);
      expect({ transcript, results: selectCommands(results) }).toEqual({
        transcript,
        results: expected,
      });
    }
  });

  it.each([1, 2, 5, 10])('is never changed by the count up to rep %d around it', (lastRep) => {
    const values = [3, 2, 1, ...Array.from({ length: lastRep }, (_, index) => index + 1)];
    const counting = values.map((value): TimedEvent => [
      REP_INTERVAL_MS,
      { type: 'numberStart', value },
    ]);
    let appliedCount = 0;
    let commandCount = 0;
    const misreadTranscripts: string[] = [];

    for (const { transcript, expected } of rows) {
      const mixes = [transcript, `${values.join(' ')} ${transcript}`, `${transcript} ${lastRep}`];
      for (const mix of mixes) {
        const results = selectCommands(
          replayEvents(language, [...counting, [500, createResult(mix, true)]]),
        );
        if (results.length > 0 && JSON.stringify(results) !== JSON.stringify(expected))
          misreadTranscripts.push(mix);
        appliedCount += results.length;
        commandCount += expected.length;
      }
    }
    expect(misreadTranscripts).toEqual([]);
    // The others get a request to repeat or "Didn't catch that".
    expect(appliedCount / commandCount).toBeGreaterThan(0.75);
  });
});
