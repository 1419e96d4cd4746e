import type { Translation } from '../../translation';
import type { guides as source } from '../en/guides';

export const guides: Translation<typeof source> = {
  goal: 'Tujuan',
  goals: { loseFat: 'Bakar lemak', buildMuscle: 'Bentuk otot', gainWeight: 'Naik berat' },
  suggestion: 'Disarankan: {{goal}}. {{reason}}',
  reasons: {
    underweight: 'Tubuhmu tergolong terlalu kurus.',
    healthy: 'Tubuhmu tergolong sehat.',
    muscular: 'Tubuhmu tergolong berotot.',
    slightlyHighFat: 'Lemak tubuhmu agak tinggi.',
    excessFat: 'Lemak tubuhmu jauh di atas rentang sehat.',
    highFatLowWeight: 'Lemak tubuhmu tinggi, tetapi beratmu sudah rendah.',
  },
  noSuggestion: 'Saran tujuan akan muncul setelah ada hasil di tab Tubuh.',
  today: '{{weekday}} · Hari ini',
  food: {
    title: 'Panduan makan',
    cuisine: 'Jenis masakan',
    cuisines: { indonesian: 'Indonesia', chinese: 'Tionghoa', western: 'Barat' },
    slots: { breakfast: 'Sarapan', lunch: 'Makan siang', dinner: 'Makan malam', snack: 'Camilan' },
    servingSeparator: ', ',
    portion: 'Porsimu · {{goal}}',
    measures:
      'Takar dengan tanganmu sendiri: satu telapak berarti selebar dan setebal telapak tanpa jari, satu kepal kira-kira satu gelas.',
    tips: {
      loseFat:
        'Makan lauk dan sayur lebih dulu, kurangi gorengan, dan ganti minuman manis dengan air putih.',
      buildMuscle:
        'Pastikan ada protein setiap kali makan, dan santap camilan dalam dua jam sebelum atau sesudah latihan.',
      gainWeight:
        'Jangan lewatkan waktu makan. Kalau porsinya terlalu banyak, bagi dua dan habiskan satu jam kemudian.',
    },
    disclaimer:
      'Panduan umum untuk orang dewasa yang sehat. Jika kamu punya alergi atau kondisi medis, atau sedang hamil, tanyakan kepada dokter atau ahli gizi.',
  },
  week: {
    title: 'Jadwal latihan',
    place: 'Tempat',
    places: { gym: 'Gym', home: 'Rumah' },
    focuses: {
      fullBody: 'Seluruh tubuh',
      upperBody: 'Tubuh atas',
      lowerBody: 'Tubuh bawah',
      push: 'Dorong',
      pull: 'Tarik',
      core: 'Otot inti',
      cardioCore: 'Kardio dan otot inti',
      recovery: 'Pemulihan',
      rest: 'Hari istirahat',
    },
    startDay: 'Mulai {{weekday}}: {{focus}}',
    showDay: 'Lihat {{weekday}}: {{focus}}',
    loadHint: 'Membuka gerakan ini di tab Latihan',
    restMessage:
      'Otot tumbuh saat kamu beristirahat. Tidur yang cukup, dan jalan santai kalau ingin bergerak.',
    emptyMessage:
      'Semua gerakan untuk hari tersebut sudah kamu hapus. Kamu bisa memulihkannya di Setelan.',
    tips: {
      loseFat:
        'Latihan kekuatan menjaga otot selagi lemak turun. Tambahkan jalan cepat hampir setiap hari.',
      buildMuscle:
        'Akhiri tiap set saat kamu masih sanggup satu atau dua repetisi lagi. Kalau sudah ringan, tambah repetisi atau beban.',
      gainWeight:
        'Latihan berat tiga hari seminggu, diselingi istirahat. Tambah satu repetisi atau sedikit beban setiap minggu.',
    },
    disclaimer:
      'Durasi sudah termasuk istirahat dan mengikuti pengaturan tiap gerakan. Lakukan pemanasan dulu, dan berhenti jika terasa sakit.',
  },
};
