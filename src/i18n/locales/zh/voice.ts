import type { Translation } from '../../translation';
import type { voice as source } from '../en/voice';

export const voice: Translation<typeof source> = {
  button: {
    off: '开启语音控制',
    starting: '正在开启语音控制，点按关闭',
    listening: '正在通过手机麦克风聆听，点按关闭',
    listeningOnEarbuds: '正在通过耳机聆听，点按关闭',
    speaking: 'Repcall 正在播报，点按关闭语音控制',
    inCall: '等待通话结束，点按关闭语音控制',
    retrying: '正在重新连接，点按关闭语音控制',
    denied: '麦克风权限被拒绝，请在设置中允许',
    unavailable: '语音控制不可用，点按重试',
  },
  caption: {
    off: '点按麦克风，说“次数 20”',
    starting: '正在开启麦克风…',
    phone: '正在通过手机麦克风聆听',
    earbuds: '正在通过耳机聆听',
    inCall: '等待通话结束',
    retrying: '正在重新连接…按钮仍可使用',
    noVoice: '未安装中文语音，将用提示音计数',
    heard: '“{{text}}”',
    help: '语音口令',
  },
  openSettings: '打开设置',
  problems: {
    denied: {
      caption: '麦克风权限未开启。',
      explanation: '允许使用麦克风后才能用语音控制。按钮不受影响。',
    },
    speechDenied: {
      caption: '语音识别权限未开启。',
      explanation: '允许语音识别后才能用语音控制。按钮不受影响。',
    },
    offline: {
      caption: '网络不可用，点按麦克风重试',
      explanation: '语音识别仍无法联网，请先用按钮操作。',
    },
    unavailable: {
      caption: '语音控制不可用，请用按钮操作',
      explanation: '手机的语音服务不可用，请确认已开启听写或语音输入。按钮不受影响。',
    },
    unsupportedLanguage: {
      caption: '这部手机还无法识别普通话',
      explanation: '请在手机的听写或语音输入设置中添加普通话。按钮不受影响。',
    },
  },
  notices: {
    phone: '已切换到手机麦克风。',
    earbuds: '已切换到耳机麦克风。',
    retrying: '语音服务没有响应，正在重试。请先用按钮操作。',
    retryingOffline: '语音识别无法联网，正在重试。请先用按钮操作。',
    noVoice: '想听到报数，请在手机的文字转语音设置中安装中文语音。',
  },
  spoken: {
    miss: '没听清',
    repeatRequest: '请再说一遍',
    exerciseQuestion: '{{first}}还是{{second}}？你要哪个？',
    unavailable: '语音控制已关闭，请用按钮操作。',
    idleTimeout: '很久没有收到口令，麦克风已关闭。',
  },
  speechExplanation: {
    title: '还需要一项权限',
    message:
      '这部 iPhone 无法在本机识别普通话，iOS 会把麦克风收到的声音发送给 Apple 的语音服务。接下来 iOS 会请求你的许可。',
    privacy: '只有麦克风开启时才会发送声音，Repcall 不会保存录音。',
    confirm: '继续',
  },
  notification: {
    title: '训练进行中',
    counting: '正在为你计数和计时',
    listening: '正在聆听你的口令',
  },
};
