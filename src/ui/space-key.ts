/** Phones turn a keyboard's space bar into a press by themselves. */
export const spaceKeyProps = (_onPress: () => void): object => ({});
