import type { Translation } from '../../translation';
import type { common as source } from '../en/common';

export const common: Translation<typeof source> = {
  tabs: {
    Train: 'Latihan',
    Exercises: 'Gerakan',
    History: 'Riwayat',
    Body: 'Tubuh',
    Settings: 'Setelan',
  },
  add: 'Tambah',
  back: 'Kembali',
  cancel: 'Batal',
  close: 'Tutup',
  delete: 'Hapus',
  done: 'Selesai',
  edit: 'Ubah',
  retry: 'Coba lagi',
  save: 'Simpan',
  start: 'Mulai',
  undo: 'Urungkan',
  loading: 'Memuat',
  chooseDate: 'Pilih tanggal',
  increase: 'Tambah {{name}}',
  decrease: 'Kurangi {{name}}',
  counter: 'Penghitung',
  parameters: { reps: 'Hitungan', speedSec: 'Tempo', restSec: 'Istirahat', sets: 'Set' },
  units: { kg: 'kg', lb: 'lb', seconds: 'dtk' },
  seconds: '{{value}} dtk',
  minutes: '{{value}} mnt',
  repCount_other: '{{count}} repetisi',
  setCount_other: '{{count}} set',
  eachSide: '{{value}} tiap sisi',
  rangeErrors: {
    integer: 'Isi bilangan bulat dari {{min}} sampai {{max}}.',
    decimal: 'Isi angka dari {{min}} sampai {{max}}.',
    duration: 'Isi waktu dari {{min}} sampai {{max}}.',
  },
  saveFailed: 'Gagal menyimpan. Pastikan ponsel masih punya ruang kosong, lalu coba lagi.',
  loadFailed: { title: 'Gagal memuat', message: 'Datamu aman. Coba lagi.' },
  openFailed: {
    title: 'Gagal membuka datamu',
    message:
      'Tidak ada yang terhapus. Pastikan ponsel masih punya ruang kosong dan Repcall sudah diperbarui, lalu coba lagi.',
  },
  discard: {
    title: 'Buang perubahan?',
    message: 'Yang kamu isi belum disimpan.',
    confirm: 'Buang',
    cancel: 'Lanjut mengisi',
  },
};
