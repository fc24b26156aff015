export { Banners } from './banners/Banners';
export { Providers } from './Providers';
export { ScreenGuard } from './screen/ScreenGuard';
export { StartUp } from './StartUp';
