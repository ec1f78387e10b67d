import Keyboard from 'lucide-react-native/icons/keyboard';
import {DEVICE_TYPE_STYLES} from './deviceTypeStyles';

const {laser, light} = DEVICE_TYPE_STYLES;

export const HELP_TOPICS = [
  {
    ...laser,
    title: 'Bosch',
    models: 'GLM, PLR, UniversalDistance, AdvancedDistance',
    instructions:
      'For the GLM 50 C, 50-27 C and CG, 120 C, PLR 50 C, UniversalDistance 50C and AdvancedDistance 50C, but not the GLM 100 C. Switch it on and turn on its Bluetooth, so that the symbol shows on its display. A GLM 120 C is listed even while it’s off.',
  },
  {
    ...laser,
    title: 'Leica DISTO',
    models: 'D1, D2, D110, D810, D2G',
    instructions:
      'Press a button to wake it and turn on its Bluetooth, which a battery change can turn off. Keep it in single-distance mode: an area or a volume can arrive looking like a length. D2G support is experimental; the D510, X3 and X4 are unconfirmed.',
  },
  {
    ...laser,
    title: 'Mileseey',
    models: 'dTape 5t, P7, T7, M120',
    instructions:
      'Also sold as the Suaoki P7 and Hersch LEM50. Turn on its Bluetooth and set it to metres and single distance. Support is experimental, so check the first readings against its display.',
  },
  {
    ...laser,
    title: 'FNIRSI',
    models: 'IR40',
    instructions:
      'Switch it on and set it to metres and single distance. In continuous mode, Chalkline shows the last reading and waits for you to use it. Support is experimental, so check the first readings against its display.',
  },
  {
    ...light,
    title: 'Govee',
    models: 'H617A, H6061, H6088, H6127',
    instructions:
      'Plug it in and close the Govee app. It needs no pairing. Other Govee models aren’t listed.',
  },
  {
    ...light,
    title: 'Triones',
    models: 'Also HappyLighting and Magic Blue',
    instructions: 'Plug it in and close its own app. It needs no pairing.',
  },
  {
    ...light,
    title: 'Philips Hue',
    models: 'Lights with Bluetooth',
    instructions:
      'A new or reset light is ready to pair just after you power it on. Otherwise make it discoverable in the Hue app’s voice assistant settings. Tap Connect, then accept your phone’s pairing request. After a reset, forget it here and connect it again.',
  },
  {
    icon: Keyboard,
    tone: 'neutral',
    title: 'Another tool',
    models: 'DeWalt, Hilti, HOTO, Stanley and others',
    instructions:
      'Chalkline can’t connect to these, or to job-site lights from DeWalt, Milwaukee or Bosch. Choose Enter manually and type the length. A laser that acts as a Bluetooth keyboard can type it for you.',
  },
] as const;
