import { useEffect } from 'react';
import { create } from 'zustand';
import { useOnline } from '@/lib/connection';
import { Loading, Offline } from './states';

/**
 * A component whose code a browser downloads when it is first shown. `React.lazy` would take the whole screen down
 * when the signal fails, and never try again.
 */
export function onDemand(load, { optional } = {}) {
  const useDownload = create(() => ({ Component: null, failed: false }));

  function download() {
    useDownload.setState({ failed: false });
    load().then(
      (Component) => useDownload.setState({ Component }),
      () => useDownload.setState({ failed: true }),
    );
  }

  return function OnDemand(props) {
    const { Component, failed } = useDownload();
    const online = useOnline();
    useEffect(() => {
      if (!Component) download();
    }, [Component, online]);
    if (Component) return <Component {...props} />;
    if (!failed) return <Loading />;
    return optional ? null : <Offline onRetry={download} />;
  };
}
