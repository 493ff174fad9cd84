import { create } from 'zustand';

/** Online means that the device has a network and the last call reached the server. */
export const useConnection = create(() => ({ online: true }));

export const useOnline = () => useConnection((state) => state.online);

export function setOnline(online) {
  if (useConnection.getState().online !== online) useConnection.setState({ online });
}

export const onReconnect = (listener) => useConnection.subscribe(({ online }) => online && listener());
