import type { Translation } from '../../translation';
import type { commandHelp as source } from '../en/commandHelp';

export const commandHelp: Translation<typeof source> = {
  quote: '“{{text}}”',
  combined: { title: '一句话搞定', example: '深蹲，3组每组12个，休息一分钟，开始' },
  hint: '怎么顺口就怎么说。设置立即生效，做到一半也能改。说错了直接改口就行。',
  groups: { setup: '设置', counting: '计数时', resting: '休息时', workout: '动作与训练' },
  commands: {
    changeRepCount: { title: '次数', example: '数20个', alternative: '20次' },
    changeSetCount: { title: '组数', example: '做4组', alternative: '组数改成四' },
    changeRepDuration: { title: '速度', example: '速度3', alternative: '三秒一个' },
    changeRestDuration: { title: '休息', example: '休息90秒', alternative: '休息一分半' },
    changeLoad: { title: '重量', example: '重量60', alternative: '60公斤' },
    timedSet: { title: '计时', example: '坚持45秒', alternative: '计时45秒' },
    startCounting: { title: '开始', example: '开始', alternative: '我准备好了' },
    pauseCounting: { title: '暂停', example: '暂停', alternative: '等一下' },
    resumeCounting: { title: '继续', example: '继续', alternative: '接着来' },
    decreaseRepDuration: { title: '加快', example: '快一点', alternative: '太慢了' },
    increaseRepDuration: { title: '放慢', example: '慢一点', alternative: '太快了' },
    advanceSet: { title: '结束本组', example: '下一组', alternative: '这组做完了' },
    stopCounting: { title: '停止', example: '停止', alternative: '别数了' },
    skipRest: { title: '跳过休息', example: '跳过休息', alternative: '不休息了' },
    extendRest: { title: '这次多休息一会', example: '加30秒', alternative: '再休息30秒' },
    correctLastSet: { title: '更正上一组', example: '我做了8个', alternative: '刚才只有8个' },
    reportStatus: { title: '查询进度', example: '还有多久？', alternative: '现在第几组？' },
    loadExercise: { title: '说名称切换动作', example: '深蹲', alternative: '换成深蹲' },
    advanceExercise: { title: '下一个动作', example: '下一个动作', alternative: '跳过这个动作' },
    loadCounter: { title: '不选动作，只计数', example: '普通计数器', alternative: '只计数' },
    startNewSession: { title: '保存并开始新训练', example: '新训练', alternative: '开始新的训练' },
    finishWorkout: { title: '结束并保存', example: '结束训练', alternative: '今天就到这里' },
  },
};
