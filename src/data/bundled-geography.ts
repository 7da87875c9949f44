import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import type { GeographyReader } from '@/geography/types';

const assets = require.context('../../generated/geo', true, /\.geodata$/);

/** Reads the geography that ships inside the phone app, outside its JavaScript. */
export const readBundledGeography: GeographyReader = async (path) => {
  const asset = await Asset.fromModule(assets<number>(`./${path}`)).downloadAsync();
  return JSON.parse(await new File(asset.localUri ?? asset.uri).text());
};
