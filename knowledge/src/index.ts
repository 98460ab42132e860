export { library } from './library/library';
