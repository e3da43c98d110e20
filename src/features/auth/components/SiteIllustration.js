import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../../theme';

/** A crane before a skyline, for the hero gradient. It fills its parent. */
export function SiteIllustration() {
  const { colorInk, colorWhite, colorSkyline, colorSkylineWindow } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 390 200">
      <G fill={colorWhite}>
        <Circle cx="250" cy="150" r="140" opacity="0.1" />
        <Circle cx="250" cy="150" r="102" opacity="0.12" />
        <Circle cx="250" cy="150" r="64" opacity="0.2" />
      </G>
      <G fill={colorSkyline} opacity="0.3">
        <Path d="M0 156h22v44H0zM70 122h38v78H70zM160 148h30v52h-30zM272 160h62v40h-62zM364 108h26v92h-26z" />
      </G>
      <Path d="M24 140h57v60H24zM102 116h57v84h-57zM330 130h60v70h-60z" fill={colorSkyline} opacity="0.55" />
      <Path
        d="M34 150h7v8h-7zM34 166h7v8h-7zM34 182h7v8h-7zM49 150h7v8h-7zM49 166h7v8h-7zM49 182h7v8h-7zM64 150h7v8h-7zM64 166h7v8h-7zM64 182h7v8h-7zM112 128h7v8h-7zM112 144h7v8h-7zM112 160h7v8h-7zM112 176h7v8h-7zM127 128h7v8h-7zM127 144h7v8h-7zM127 160h7v8h-7zM127 176h7v8h-7zM142 128h7v8h-7zM142 144h7v8h-7zM142 160h7v8h-7zM142 176h7v8h-7zM340 140h7v8h-7zM340 156h7v8h-7zM340 172h7v8h-7zM355 140h7v8h-7zM355 156h7v8h-7zM355 172h7v8h-7zM370 140h7v8h-7zM370 156h7v8h-7zM370 172h7v8h-7z"
        fill={colorSkylineWindow}
        opacity="0.85"
      />
      <G fill="none" stroke={colorInk} strokeWidth="2" strokeLinejoin="round" strokeLinecap="round">
        <Path d="M300 200V43l6-25 6 25v157M186 52h166M194 43h118M306 18 226 43M306 18l42 34" />
        <Path
          d="M300 200L312 188L300 176L312 164L300 152L312 140L300 128L312 116L300 104L312 92L300 80L312 68L300 56M186 52L194 43L202 52L210 43L218 52L226 43L234 52L242 43L250 52L258 43L266 52L274 43L282 52L290 43L298 52"
          strokeWidth="1.3"
        />
        <Path d="M226 56v32l-16 14m16-14 16 14" strokeWidth="1.5" />
        <Path d="M190 200v-62M214 200v-62M238 200v-50M262 200v-50M186 146h28M186 164h80" strokeWidth="3" />
      </G>
      <G fill={colorInk}>
        <Rect x="334" y="52" width="18" height="14" rx="2" />
        <Rect x="286" y="52" width="16" height="15" rx="3" />
        <Rect x="220" y="51" width="12" height="6" rx="2" />
      </G>
      <Rect x="289" y="56" width="6" height="6" rx="1" fill={colorSkylineWindow} />
      <Rect x="200" y="102" width="52" height="9" rx="2" fill={colorWhite} />
    </Svg>
  );
}
