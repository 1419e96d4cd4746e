import type { Translation } from '../../translation';
import type { commandHelp as source } from '../en/commandHelp';

export const commandHelp: Translation<typeof source> = {
  quote: '“{{text}}”',
  combined: {
    title: 'Ucapkan sekaligus',
    example: 'Squat, 3 set 12 kali, istirahat satu menit, mulai',
  },
  hint: 'Pakai kata-katamu sendiri. Perubahan langsung berlaku, juga di tengah set. Kalau salah ucap, ralat saja.',
  groups: {
    setup: 'Persiapan',
    counting: 'Saat menghitung',
    resting: 'Saat istirahat',
    workout: 'Latihanmu',
  },
  commands: {
    changeRepCount: { title: 'Repetisi', example: 'Hitung 20', alternative: '20 kali' },
    changeSetCount: { title: 'Jumlah set', example: '4 set', alternative: 'Jumlah set empat' },
    changeRepDuration: {
      title: 'Tempo',
      example: 'Kecepatan 3',
      alternative: '3 detik per repetisi',
    },
    changeRestDuration: {
      title: 'Istirahat',
      example: 'Istirahat 90 detik',
      alternative: 'Rehat semenit setengah',
    },
    changeLoad: { title: 'Beban', example: 'Beban 60', alternative: '60 kilo' },
    timedSet: { title: 'Set berdurasi', example: 'Tahan 45 detik', alternative: 'Hitung 45 detik' },
    startCounting: { title: 'Mulai', example: 'Mulai', alternative: 'Gas' },
    pauseCounting: { title: 'Jeda', example: 'Jeda', alternative: 'Tunggu sebentar' },
    resumeCounting: { title: 'Lanjut', example: 'Lanjut', alternative: 'Teruskan' },
    decreaseRepDuration: { title: 'Lebih cepat', example: 'Lebih cepat', alternative: 'Cepetin' },
    increaseRepDuration: { title: 'Lebih lambat', example: 'Lebih lambat', alternative: 'Pelanin' },
    advanceSet: {
      title: 'Akhiri set ini',
      example: 'Set berikutnya',
      alternative: 'Set ini selesai',
    },
    stopCounting: { title: 'Berhenti', example: 'Berhenti', alternative: 'Stop' },
    skipRest: {
      title: 'Lewati istirahat',
      example: 'Lewati istirahat',
      alternative: 'Tanpa istirahat',
    },
    extendRest: {
      title: 'Tambah istirahat kali ini',
      example: 'Tambah 30 detik',
      alternative: '30 detik lagi',
    },
    correctLastSet: {
      title: 'Koreksi set terakhir',
      example: 'Tadi cuma 8',
      alternative: 'Aku dapat 8',
    },
    reportStatus: {
      title: 'Tanya sisa waktu',
      example: 'Berapa lama lagi?',
      alternative: 'Ini set ke berapa?',
    },
    loadExercise: {
      title: 'Pilih gerakan dengan namanya',
      example: 'Squat',
      alternative: 'Ganti ke squat',
    },
    advanceExercise: {
      title: 'Gerakan berikutnya',
      example: 'Gerakan berikutnya',
      alternative: 'Lewati gerakan ini',
    },
    loadCounter: {
      title: 'Hitung tanpa gerakan',
      example: 'Penghitung biasa',
      alternative: 'Hitung saja',
    },
    startNewSession: {
      title: 'Simpan dan mulai latihan baru',
      example: 'Sesi baru',
      alternative: 'Latihan baru',
    },
    finishWorkout: {
      title: 'Selesai dan simpan',
      example: 'Selesai latihan',
      alternative: 'Cukup untuk hari ini',
    },
  },
};
