import { writeBrandFile } from './brandFile';

writeBrandFile();
