import type {NavigationApp} from '@/shared/preferences/preferencesService';
import type {LabeledPosition} from '@domain/model/company';

const APPLICATION_ID = 'kr.gilog.app';

/** A `geo:` URL encloses the name in parentheses, which encodeURIComponent leaves as they are. */
function encodeName(name: string): string {
  return encodeURIComponent(name).replace(/\(/g, '%28').replace(/\)/g, '%29');
}

/** Returns the URL that starts driving directions to `destination` in `app`. */
export function buildNavigationUrl(
  app: NavigationApp,
  destination: LabeledPosition,
  operatingSystem: string,
): string {
  const {lat, lng} = destination;
  const name = encodeName(destination.label);
  const isIos = operatingSystem === 'ios';
  switch (app) {
    case 'kakao':
      return `kakaomap://route?ep=${lat},${lng}&by=CAR`;
    case 'naver':
      return `nmap://navigation?dlat=${lat}&dlng=${lng}&dname=${name}&appname=${APPLICATION_ID}`;
    case 'tmap':
      return isIos
        ? `tmap://route?rGoName=${name}&rGoX=${lng}&rGoY=${lat}`
        : `tmap://route?goalname=${name}&goalx=${lng}&goaly=${lat}`;
    case 'system':
      return isIos
        ? `maps://?daddr=${lat},${lng}&dirflg=d`
        : `geo:${lat},${lng}?q=${lat},${lng}(${name})`;
  }
}
