import type { Language } from '../../src/domain/language';
import { describeCommands } from './describeCommands';

type Case = [language: Language, transcript: string, expected: string];

function testCases(title: string, cases: Case[]) {
  it.each(cases)(`${title}: %s "%s" gives "%s"`, (language, transcript, expected) => {
    expect(describeCommands(language, transcript)).toBe(expected);
  });
}

testCases('returns an out-of-range value as spoken', [
  ['en', 'count one thousand two hundred', 'changeRepCount 1200'],
  ['en', 'count 1,000', 'changeRepCount 1000'],
  ['en', 'speed point five', 'changeRepDuration 0.5'],
  ['en', 'speed .5', 'changeRepDuration 0.5'],
  ['en', 'rest one hour', 'changeRestDuration 3600'],
  ['en', 'zero sets', 'changeSetCount 0'],
  ['id', 'hitung seribu', 'changeRepCount 1000'],
  ['zh', '休息五秒', 'changeRestDuration 5'],
]);

testCases('reads a homophone only inside a longer phrase', [
  ['zh', '暂亭', 'pauseCounting'],
  ['zh', '结束寻练', 'finishWorkout'],
  ['zh', '听', ''],
]);

testCases('reads fractions', [
  ['en', 'speed 1½', 'changeRepDuration 1.5'],
  ['en', 'weight one point two five', 'changeLoad 1.25'],
  ['en', 'weight one thirty five', 'changeLoad 135'],
  ['id', 'dua belas kilo setengah', 'changeLoad 12.5 kg'],
  ['id', 'istirahat 1.30', 'changeRestDuration 90'],
  ['zh', '休息一刻钟', 'changeRestDuration 900'],
  ['zh', '数20，3组', 'changeRepCount 20, changeSetCount 3'],
]);

testCases('keeps a rep number out of the value', [
  ['en', 'rest two minutes nine', 'changeRestDuration 120'],
  ['en', 'count twenty, one', 'changeRepCount 20'],
  ['en', '8, sets 4', 'changeSetCount 4'],
  ['en', '8 now squats', 'loadExercise squat'],
  ['en', '8 change reps to 30', 'changeRepCount 30'],
  ['en', '8 count faster', 'decreaseRepDuration'],
  ['en', 'rest 2 minutes 15 reps', 'changeRestDuration 120, changeRepCount 15'],
  ['id', 'hitung 12 kali sembilan', 'changeRepCount 12'],
]);

testCases('waits for the rest of an unfinished command', [
  ['en', 'count to', ''],
  ['en', 'set speed to', ''],
  ['en', 'rest for', ''],
  ['en', 'count 20 rest', ''],
  ['id', 'istirahat', ''],
  ['zh', '休息', ''],
]);

testCases('never reads a relative change as an absolute one', [
  ['en', 'one more set', ''],
  ['en', 'add 2 reps', ''],
  ['en', 'increase reps by 5', ''],
  ['en', 'take off 10 pounds', ''],
  ['en', 'reduce rest by 15 seconds', ''],
  ['en', '2 sets left', ''],
  ['en', 'I did 3 sets', ''],
  ['id', 'kurangi 5 repetisi', ''],
  ['id', 'tambah 5 kilo', ''],
  ['zh', '再来一组', ''],
  ['zh', '再做五个', ''],
  ['zh', '少做两个', ''],
  ['zh', '加五公斤', ''],
  ['zh', '休息减少十秒', ''],
]);

testCases('does not take a position for a new total', [
  ['en', 'go to set 3', ''],
  ['en', 'resume counting from 8', ''],
  ['id', 'lanjutkan ke set 2', ''],
]);

testCases('applies a negation to one command', [
  ['en', 'don’t stop, keep going', 'resumeCounting'],
  ['en', '12 reps not 10', 'changeRepCount 12'],
  ['en', 'don’t rest 60 seconds', ''],
  ['en', 'don’t start the next set', ''],
  ['en', 'no, stop', 'stopCounting'],
  ['id', 'jangan 10 kali tapi 12 kali', 'changeRepCount 12'],
  ['zh', '不是三组是四组', 'changeSetCount 4'],
  ['id', 'istirahat belum selesai', ''],
  ['zh', '休息不要跳过', ''],
  ['zh', '不停', ''],
  ['zh', '不，暂停', 'pauseCounting'],
]);

testCases('corrects only the matching command', [
  ['en', '3 sets of 12, sorry, 4 sets', 'changeSetCount 4, changeRepCount 12'],
  [
    'en',
    'squats 3 sets actually rest 60',
    'loadExercise squat, changeSetCount 3, changeRestDuration 60',
  ],
  ['en', 'pause, sorry', 'pauseCounting'],
  ['en', 'squats no wait lunges', 'loadExercise lunge'],
  ['zh', '三组不四组', 'changeSetCount 4'],
]);

testCases('keeps the unit of a count that is said as a duration', [
  ['en', 'plank for 45 seconds', 'loadExercise plank, changeRepCount 45 seconds'],
  ['en', 'squats for 45 seconds', 'loadExercise squat, changeRepCount 45 seconds'],
  ['en', 'one minute of lunges', 'changeRepCount 60 seconds, loadExercise lunge'],
  [
    'en',
    'squats 3 sets of 30 seconds',
    'loadExercise squat, changeSetCount 3, changeRepCount 30 seconds',
  ],
  ['en', 'squats rest 45 seconds', 'loadExercise squat, changeRestDuration 45'],
  ['en', 'plank 45 seconds, sorry, squats', 'loadExercise squat, changeRepCount 45 seconds'],
  ['en', 'squats 10 no 45 seconds', 'loadExercise squat, changeRepCount 45 seconds'],
  ['en', '12 reps 60 seconds', ''],
  ['en', 'I did 30 seconds', 'correctLastSet 30 seconds'],
  ['id', 'squat selama 45 detik', 'loadExercise squat, changeRepCount 45 seconds'],
  ['zh', '深蹲45秒', 'loadExercise squat, changeRepCount 45 seconds'],
]);

testCases('ends a set or workout only on a direct request', [
  ['en', 'I finish my workout at seven', ''],
  ['en', 'I’m almost done with my workout', ''],
  ['en', 'should I stop', ''],
  ['en', 'finish the workout after this set', ''],
  ['en', 'I need a new workout plan', ''],
  ['en', 'finish workout, wait', ''],
  ['en', 'stop, wait', 'pauseCounting'],
  ['en', 'I’m exhausted, finish the workout', 'finishWorkout'],
  ['id', 'kamu udah selesai', ''],
  ['id', 'sepuluh menit lagi selesai latihan', ''],
  ['id', 'aku baru latihan', ''],
  ['id', 'akhiri jeda', 'skipRest'],
  ['zh', '八点半结束', ''],
  ['zh', '训练快结束了', ''],
  ['zh', '做完这组就结束训练', ''],
]);

testCases('replaces a control that the speaker revises', [
  ['en', 'finish workout actually pause', 'pauseCounting'],
  ['en', 'faster uh slower', 'increaseRepDuration'],
  ['id', 'mulai eh jeda', 'pauseCounting'],
]);

testCases('does not read a rep number after a control as a value', [
  ['en', 'stop counting 6', 'stopCounting'],
  ['en', 'end the break 4', 'skipRest'],
  ['id', 'jeda 7', 'pauseCounting'],
  ['id', 'jeda 60', 'changeRestDuration 60'],
  ['id', 'jeda sebentar 8', 'pauseCounting'],
]);

testCases('does not read the last word of a misheard number as the value', [
  ['en', 'count twenny five', ''],
  ['id', 'hitung dwapulu lima', ''],
]);

it('gives nothing for a transcript that is too long to be a command', () => {
  expect(describeCommands('en', 'stop '.repeat(64))).toBe('stopCounting');
  expect(describeCommands('en', 'stop '.repeat(65))).toBe('');
  expect(describeCommands('zh', '停'.repeat(1_000_000))).toBe('');
});
