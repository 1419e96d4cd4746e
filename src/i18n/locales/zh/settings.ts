import type { Translation } from '../../translation';
import type { settings as source } from '../en/settings';

export const settings: Translation<typeof source> = {
  sections: {
    general: '通用',
    training: '训练',
    profile: '个人信息',
    data: '你的数据',
    about: '关于',
  },
  language: '语言',
  languageHint: '用于界面、语音播报和语音口令。',
  unit: '重量单位',
  countdownSec: {
    label: '倒计时',
    hint: '每组开始前',
  },
  reminderEverySec: {
    label: '休息提醒',
    hint: '播报剩余时间的间隔',
  },
  off: '关闭',
  phoneMicrophone: '使用手机麦克风',
  phoneMicrophoneHint:
    '即使连接了耳机也用手机收音。音乐音质不受影响，但手机要放在能听到你说话的地方。',
  sex: '性别',
  sexes: {
    m: '男',
    f: '女',
  },
  birthDate: '出生日期',
  removeBirthDate: '清除出生日期',
  birthDateRemoved: '已清除出生日期',
  profileHint: '仅用于“身体”页的估算。',
  restore: {
    title: '恢复内置动作',
    deletedCount_other: '找回已删除的 {{count}} 项',
    nothingDeleted: '没有已删除的内置动作',
    done: '内置动作已恢复',
  },
  version: '{{name}} 版本 {{version}}',
  privacy: {
    title: '隐私',
    storage: {
      title: '数据只保存在这部手机上',
      text: 'Repcall 没有账号、云端、广告和跟踪。你的训练记录、身体数据、动作和图片只保存在这部手机上。',
    },
    voice: {
      title: '语音控制可能会发送音频',
      text: '麦克风开启期间（包括息屏时），手机的语音服务会把听到的声音转成文字，并可能按照服务商（如 Apple 或 Google）的隐私条款把音频发送给服务商。Repcall 本身不保存任何音频或识别文字。关闭麦克风后不会收音，所有按钮照常可用。',
    },
    pictures: {
      title: '只使用你选择的图片',
      text: '给动作添加图片时，Repcall 只保存这一张图片的缩小副本，看不到你的其他照片。',
    },
    backups: {
      title: '备份由你掌握',
      text: '你的数据不会进入手机的云备份，卸载应用会同时删除数据。换手机前请先导出备份。备份文件没有加密，拿到文件的人都能查看。',
    },
  },
  licences: {
    title: '开源许可',
    intro: 'Repcall 使用了以下开源软件。点按名称可查看许可全文。',
    noText: '此软件包声明采用 {{licence}} 许可，未附带许可全文。',
  },
};
