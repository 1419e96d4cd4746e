import type { Translation } from '../../translation';
import type { body as source } from '../en/body';

export const body: Translation<typeof source> = {
  disclaimer: 'Angka tubuh ini hanya perkiraan, bukan saran medis.',
  date: 'Tanggal',
  units: { cm: 'cm', ft: 'kaki', in: 'inci' },
  feetAndInches: '{{feet}} kaki {{inches}} inci',
  kinds: { weight: 'Berat', height: 'Tinggi', shape: 'Bentuk tubuh' },
  add: { weight: 'Catat berat', height: 'Catat tinggi', shape: 'Pilih bentuk' },
  edit: { weight: 'Ubah berat', height: 'Ubah tinggi', shape: 'Ubah bentuk tubuh' },
  welcome: {
    title: 'Kenali kondisi tubuhmu',
    message: 'Cukup tiga langkah untuk melihat hasilmu, lengkap dengan menu dan jadwal latihan.',
    steps: {
      weight: 'Angka di timbangan hari ini',
      height: 'Untuk IMT dan indeks ototmu',
      shape: 'Gambar yang paling mirip denganmu',
    },
  },
  change: '{{difference}} sejak {{date}}',
  noChange: 'Tidak berubah sejak {{date}}',
  verdicts: {
    underweight: 'Terlalu kurus',
    healthy: 'Sehat',
    muscular: 'Berotot',
    slightlyHighFat: 'Lemak agak tinggi',
    excessFat: 'Lemak berlebih',
  },
  reasons: {
    lowBmi: 'IMT-mu {{bmi}}, di bawah 18,5, jadi terlalu ringan untuk tinggi badanmu.',
    lowFatAndMuscle: 'Lemak tubuhmu di bawah {{min}}% dan indeks ototmu juga rendah.',
    fatWithinBand: 'Lemak tubuhmu ada dalam rentang anjuran {{range}}%.',
    fatBelowBand: 'Lemak tubuhmu di bawah rentang umum {{range}}%, tetapi ototmu cukup.',
    highFfmi: 'Indeks ototmu 22 atau lebih, dan lemak tubuhmu tidak tinggi.',
    fatAboveBand: 'Lemak tubuhmu sedikit di atas rentang anjuran {{range}}%.',
    fatFarAboveBand: 'Lemak tubuhmu jauh di atas rentang anjuran {{range}}%.',
  },
  step: 'Langkah {{number}} dari 3',
  prompts: {
    missingWeight: {
      message: 'Hasilmu dimulai dari berat badan.',
      action: 'Isi berat badanmu',
    },
    missingHeight: {
      message: 'IMT dan indeks otot dihitung dari tinggi badan.',
      action: 'Isi tinggi badanmu',
    },
    missingShape: {
      message: 'Pilih gambar yang paling mirip denganmu untuk memperkirakan lemak tubuh.',
      action: 'Pilih bentuk tubuhmu',
    },
    outdatedShape: {
      message:
        'Beratmu berubah lebih dari 5% sejak terakhir memilih bentuk tubuh. Pilih lagi untuk hasil terbaru.',
      action: 'Perbarui bentuk tubuh',
    },
    otherSexShape: {
      message:
        'Bentuk tubuh terakhirmu tidak sesuai dengan jenis kelamin di Setelan. Pilih lagi untuk hasil terbaru.',
      action: 'Perbarui bentuk tubuh',
    },
    missingBirthDate: {
      message: 'Hasilmu bergantung pada usia, karena rentang lemak tubuh naik mulai usia 40.',
      action: 'Isi tanggal lahirmu',
    },
  },
  minor:
    'Rentang ini untuk orang dewasa, jadi tidak ada hasil untuk usia di bawah 18. Tanyakan pertumbuhanmu kepada dokter.',
  metrics: { weight: 'Berat', bodyFat: 'Lemak', ffmi: 'FFMI', bmi: 'IMT' },
  metricTitles: {
    bodyFat: 'Lemak tubuh',
    ffmi: 'Indeks otot (FFMI)',
    bmi: 'Indeks massa tubuh (IMT)',
  },
  explanations: {
    weight:
      'Naik turun harian umumnya hanya air, jadi perhatikan trennya. Rentangnya mengikuti IMT, yang ikut menghitung berat otot.',
    bodyFat: 'Persentase lemak dari berat badanmu, diperkirakan dari bentuk tubuh yang kamu pilih.',
    ffmi: 'Berat tanpa lemak dibandingkan dengan tinggi badanmu. Makin tinggi angkanya, makin berotot.',
    bmi: 'Berat dibandingkan dengan tinggi badanmu. Otot dan lemak tidak dibedakan, jadi angkanya tinggi pada orang berotot.',
  },
  assumedAge: 'Rentang ini untuk usia 18–39. Isi tanggal lahir di Setelan agar sesuai usiamu.',
  notAvailable: 'Belum tersedia',
  bands: {
    underweight: 'Kurus',
    healthy: 'Sehat',
    overweight: 'Berat berlebih',
    obese: 'Obesitas',
    lowFat: 'Rendah',
    slightlyHighFat: 'Agak tinggi',
    excessFat: 'Berlebih',
    lowMuscle: 'Rendah',
    averageMuscle: 'Rata-rata',
    goodMuscle: 'Atletis',
    muscular: 'Berotot',
  },
  chart: {
    metric: 'Grafik',
    period: 'Periode',
    periods: { oneMonth: '1 bln', threeMonths: '3 bln', oneYear: '1 thn', all: 'Semua' },
    description_other: 'Grafik {{metric}}, {{count}} titik',
    emptyPeriod:
      'Belum ada catatan di periode ini. Catat berat atau pilih periode yang lebih panjang.',
    needsHeight: 'Grafik ini muncul setelah kamu mengisi tinggi badan.',
    needsShape: 'Grafik ini muncul setelah kamu memilih bentuk tubuh.',
  },
  links: {
    FoodGuide: { title: 'Panduan makan', hint: 'Menu seminggu' },
    TrainingWeek: { title: 'Jadwal latihan', hint: 'Di gym atau rumah' },
  },
  entries: {
    titles: { weight: 'Riwayat berat', height: 'Riwayat tinggi', shape: 'Riwayat bentuk' },
    count_other: '{{count}} catatan',
    none: 'Belum ada catatan',
    emptyMessages: {
      weight: 'Timbang badan pada jam yang sama agar trennya terlihat jelas.',
      height: 'Setiap tinggi berlaku sejak tanggalnya, jadi catat lagi jika kamu bertambah tinggi.',
      shape: 'Pilih gambar yang paling mirip denganmu untuk memperkirakan lemak tubuh.',
    },
    editLabel: 'Ubah {{value}}, {{date}}',
    deleteLabel: 'Hapus {{value}}, {{date}}',
    deleted: '{{value}} dihapus',
  },
  form: {
    unit: 'Satuan',
    feet: 'Kaki',
    inches: 'Inci',
    lastWeight: 'Terakhir: {{weight}} pada {{date}}',
    errors: {
      notNumber: 'Masukkan angka, misalnya {{example}}.',
      outOfRange: 'Masukkan nilai dari {{min}} sampai {{max}}.',
      fractionalFeet: 'Isi kaki dengan angka bulat, sisanya di kolom inci.',
      tooManyInches: 'Inci harus kurang dari 12.',
      invalidDate: 'Pilih tanggal yang valid.',
      futureDate: 'Tanggal tidak boleh melewati hari ini.',
    },
  },
  shapes: {
    instruction:
      'Berdiri santai, lalu pilih yang paling mirip. Lihat pinggangmu, bukan besar otot.',
    bodyFat: 'Lemak tubuh {{percent}}',
    lastPick: 'Terakhir',
    captions: {
      m: {
        shape0: 'Sangat kering, otot perut tegas',
        shape1: 'Six-pack terlihat jelas',
        shape2: 'Otot perut samar, pinggang kencang',
        shape3: 'Perut rata, otot tak terlihat',
        shape4: 'Perut lembek, pinggang berisi',
        shape5: 'Perut mulai buncit',
        shape6: 'Perut bulat, dada kendur',
        shape7: 'Perut besar dan berlipat',
      },
      f: {
        shape0: 'Sangat ramping, otot perut tegas',
        shape1: 'Atletis, otot perut samar',
        shape2: 'Langsing, perut rata',
        shape3: 'Perut lembut, sedikit berlekuk',
        shape4: 'Pinggul dan paha berisi',
        shape5: 'Perut dan pinggul membulat',
        shape6: 'Pinggang lebar, lengan berisi',
        shape7: 'Tubuh besar, pinggang berlipat',
      },
    },
  },
};
