import type { Translation } from '../../translation';
import type { voice as source } from '../en/voice';

export const voice: Translation<typeof source> = {
  button: {
    off: 'Nyalakan kontrol suara',
    starting: 'Menyiapkan kontrol suara. Matikan',
    listening: 'Mendengarkan lewat mikrofon ponsel. Matikan',
    listeningOnEarbuds: 'Mendengarkan lewat earbud. Matikan',
    speaking: 'Repcall sedang berbicara. Matikan kontrol suara',
    inCall: 'Menunggu panggilan berakhir. Matikan kontrol suara',
    retrying: 'Menyambung ulang. Matikan kontrol suara',
    denied: 'Izin mikrofon ditolak. Izinkan di setelan',
    unavailable: 'Kontrol suara tidak tersedia. Coba lagi',
  },
  caption: {
    off: 'Ketuk mik, ucapkan “hitung 20”',
    starting: 'Menyalakan mikrofon…',
    phone: 'Mendengarkan lewat mikrofon ponsel',
    earbuds: 'Mendengarkan lewat earbud',
    inCall: 'Menunggu panggilan berakhir',
    retrying: 'Menyambung ulang… Tombol tetap berfungsi',
    noVoice: 'Tanpa suara Indonesia, hitungan berupa bunyi bip',
    heard: '“{{text}}”',
    help: 'Perintah suara',
  },
  openSettings: 'Buka setelan',
  problems: {
    denied: {
      caption: 'Akses mikrofon mati.',
      explanation: 'Izinkan mikrofon untuk memakai perintah suara. Tombol tetap berfungsi.',
    },
    speechDenied: {
      caption: 'Pengenalan ucapan belum diizinkan.',
      explanation:
        'Izinkan pengenalan ucapan untuk memakai perintah suara. Tombol tetap berfungsi.',
    },
    offline: {
      caption: 'Offline. Ketuk mik untuk mencoba lagi',
      explanation: 'Pengenalan ucapan masih offline. Lanjutkan dengan tombol.',
    },
    unavailable: {
      caption: 'Kontrol suara tidak tersedia. Gunakan tombol',
      explanation:
        'Layanan ucapan ponsel tidak tersedia. Pastikan dikte atau ketik dengan suara aktif. Tombol tetap berfungsi.',
    },
    unsupportedLanguage: {
      caption: 'Ponsel ini belum mengenali bahasa Indonesia',
      explanation:
        'Tambahkan bahasa Indonesia di setelan dikte atau ketik dengan suara. Tombol tetap berfungsi.',
    },
  },
  notices: {
    phone: 'Beralih ke mikrofon ponsel.',
    earbuds: 'Beralih ke mikrofon earbud.',
    retrying: 'Layanan ucapan tidak merespons. Gunakan tombol selagi Repcall mencoba lagi.',
    retryingOffline:
      'Pengenalan ucapan sedang offline. Gunakan tombol selagi Repcall mencoba lagi.',
    noVoice: 'Agar hitungan terdengar, pasang suara bahasa Indonesia di setelan teks ke ucapan.',
  },
  spoken: {
    miss: 'Maaf, kurang jelas',
    repeatRequest: 'Tolong ucapkan sekali lagi',
    exerciseQuestion: '{{first}} atau {{second}}. Yang mana?',
    unavailable: 'Kontrol suara mati. Gunakan tombol.',
    idleTimeout: 'Sudah lama tidak ada perintah, jadi mikrofon dimatikan.',
  },
  speechExplanation: {
    title: 'Satu izin lagi',
    message:
      'iPhone ini tidak bisa mengenali bahasa Indonesia sendiri, jadi iOS mengirim suara dari mikrofon ke layanan ucapan Apple. Setelah ini iOS akan meminta izinmu.',
    privacy: 'Suara hanya dikirim saat mik menyala, dan Repcall tidak menyimpan rekaman.',
    confirm: 'Lanjutkan',
  },
  notification: {
    title: 'Latihan sedang berlangsung',
    counting: 'Menghitung repetisi dan waktu istirahatmu',
    listening: 'Mendengarkan perintahmu',
  },
};
