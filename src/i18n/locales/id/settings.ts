import type { Translation } from '../../translation';
import type { settings as source } from '../en/settings';

export const settings: Translation<typeof source> = {
  sections: {
    general: 'Umum',
    training: 'Latihan',
    profile: 'Tentang kamu',
    data: 'Datamu',
    about: 'Tentang aplikasi',
  },
  language: 'Bahasa',
  languageHint: 'Untuk tampilan, suara, dan perintahmu.',
  unit: 'Satuan berat',
  countdownSec: {
    label: 'Hitung mundur',
    hint: 'Sebelum tiap set',
  },
  reminderEverySec: {
    label: 'Pengingat',
    hint: 'Seberapa sering sisa waktu istirahat diucapkan',
  },
  off: 'Mati',
  phoneMicrophone: 'Pakai mikrofon ponsel',
  phoneMicrophoneHint:
    'Walau earbud tersambung. Kualitas musik tetap terjaga, tetapi ponsel harus cukup dekat untuk mendengarmu.',
  sex: 'Jenis kelamin',
  sexes: {
    m: 'Pria',
    f: 'Wanita',
  },
  birthDate: 'Tanggal lahir',
  removeBirthDate: 'Hapus tanggal lahir',
  birthDateRemoved: 'Tanggal lahir dihapus',
  profileHint: 'Hanya dipakai untuk perkiraan di tab Tubuh.',
  restore: {
    title: 'Pulihkan gerakan bawaan',
    deletedCount_other: 'Mengembalikan {{count}} item yang dihapus',
    nothingDeleted: 'Tidak ada yang dihapus',
    done: 'Gerakan bawaan dipulihkan',
  },
  version: '{{name}}, versi {{version}}',
  privacy: {
    title: 'Privasi',
    storage: {
      title: 'Datamu tetap di ponsel ini',
      text: 'Repcall tidak memakai akun, cloud, iklan, atau pelacakan. Latihan, data tubuh, gerakan, dan gambarmu hanya disimpan di ponsel ini.',
    },
    voice: {
      title: 'Kontrol suara bisa mengirim audio',
      text: 'Selama mikrofon menyala, layanan ucapan ponselmu mengubah suara yang terdengar menjadi teks, termasuk saat layar mati. Audio itu bisa dikirim ke penyedianya, misalnya Apple atau Google, sesuai kebijakan privasi mereka. Repcall sendiri tidak menyimpan audio maupun transkrip. Saat mikrofon mati, tidak ada yang mendengarkan dan semua tombol tetap berfungsi.',
    },
    pictures: {
      title: 'Hanya gambar yang kamu pilih',
      text: 'Saat kamu menambahkan gambar ke sebuah gerakan, Repcall menyimpan salinan kecil gambar itu saja. Foto lainmu tidak bisa dilihatnya.',
    },
    backups: {
      title: 'Cadangan ada di tanganmu',
      text: 'Datamu tidak ikut dalam cadangan cloud ponsel, dan akan terhapus bila aplikasi dihapus. Ekspor cadangan sebelum berganti ponsel. File-nya tidak dienkripsi, jadi siapa pun yang memegangnya bisa membacanya.',
    },
  },
  licences: {
    title: 'Lisensi',
    intro:
      'Repcall dibuat dengan perangkat lunak sumber terbuka berikut. Ketuk namanya untuk membaca lisensinya.',
    noText: 'Paket ini menyatakan lisensinya {{licence}} dan tidak menyertakan teks lisensi.',
  },
};
