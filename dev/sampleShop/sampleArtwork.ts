import type { SampleProduct } from "./sampleProducts";

interface Artwork {
  backgroundColor: string;
  /** SVG elements for a 240 by 240 view box. */
  shapes: string;
}

export const SAMPLE_ARTWORK: Record<SampleProduct["slug"], Artwork> = {
  "toy-robot": {
    backgroundColor: "#D6ECFF",
    shapes: `
      <ellipse cx="120" cy="208" rx="54" ry="6" fill="#B3D5F5"/>
      <path d="M120 56V40M120 110v14M104 176v20M136 176v20" stroke="#4B5F8F" stroke-width="11"/>
      <path d="M84 136q-24 4-26 28M156 136q26-2 30-28" fill="none" stroke="#4B5F8F" stroke-width="11"/>
      <path d="M49 178a11 11 0 1 1 17 1M179 93a11 11 0 1 0 17 2" fill="none" stroke="#FF6B6B" stroke-width="8"/>
      <circle cx="120" cy="36" r="10" fill="#FF6B6B"/>
      <rect x="67" y="72" width="106" height="24" rx="9" fill="#FFC233"/>
      <rect x="77" y="53" width="86" height="62" rx="20" fill="#3D9BFF"/>
      <rect x="87" y="63" width="66" height="42" rx="14" fill="#1F2B55"/>
      <circle cx="106" cy="80" r="7" fill="#7DF3E1"/><circle cx="134" cy="80" r="7" fill="#7DF3E1"/>
      <path d="M112 93q8 7 16 0" fill="none" stroke="#7DF3E1" stroke-width="3.5"/>
      <rect x="80" y="121" width="80" height="62" rx="16" fill="#3D9BFF"/>
      <rect x="94" y="132" width="52" height="28" rx="8" fill="#fff"/>
      <path d="M101 147h9l5-8 8 14 5-6h11" fill="none" stroke="#FF6B6B" stroke-width="3.5"/>
      <path d="M106 171h.1M120 171h.1M134 171h.1" stroke="#FFC233" stroke-width="8"/>
      <path d="M86 207v-4q0-11 12-11h17v15zM154 207v-4q0-11-12-11h-17v15z" fill="#FF6B6B"/>`,
  },
  "art-set": {
    backgroundColor: "#FFE3EC",
    shapes: `
      <path d="M112 52c-46 0-78 32-78 70 0 40 32 68 70 68 18 0 22-11 18-21-5-13 3-22 17-20 26 4 47-6 47-34 0-36-32-63-74-63z" fill="#F7CB8F" stroke="#E7AD62" stroke-width="5"/>
      <circle cx="95" cy="164" r="11" fill="#FFF0F5" stroke="#E7AD62" stroke-width="4"/>
      <circle cx="62" cy="138" r="13" fill="#8B5CF6"/><circle cx="64" cy="103" r="13" fill="#3D9BFF"/>
      <circle cx="92" cy="79" r="13" fill="#22C08A"/><circle cx="128" cy="77" r="13" fill="#FF5C6C"/>
      <circle cx="156" cy="100" r="13" fill="#fff"/>
      <path d="M56 135q1-4 5-4M58 100q1-4 5-4M86 76q1-4 5-4M122 74q1-4 5-4" fill="none" stroke="#fff" stroke-width="3" opacity=".7"/>
      <g transform="rotate(24 170 136)">
        <path d="M163 112h14l-3 94a4 4 0 0 1-8 0z" fill="#6D4AE0"/>
        <rect x="162" y="94" width="16" height="22" rx="3" fill="#B9C3DA"/>
        <path d="M162 95c-10-16 4-24 9-42 12 16 16 30 7 42z" fill="#FF4F93"/>
      </g>
      <g transform="rotate(38 186 170)">
        <path d="M178 142l8-20 8 20z" fill="#F7CB8F"/><path d="M183 130l3-8 3 8z" fill="#12966A"/>
        <path d="M178 142h16v58q0 5-5 5h-6q-5 0-5-5z" fill="#22C08A"/><path d="M178 190h16v5h-16z" fill="#fff"/>
      </g>`,
  },
  "game-controller": {
    backgroundColor: "#E8E0FF",
    shapes: `
      <rect x="58" y="66" width="38" height="20" rx="9" fill="#3E2A8C"/><rect x="144" y="66" width="38" height="20" rx="9" fill="#3E2A8C"/>
      <path d="M74 82h92c24 0 34 18 42 66 6 36-24 46-42 20l-9-12H83l-9 12c-18 26-48 16-42-20 8-48 18-66 42-66z" fill="#5636C7"/>
      <path d="M74 75h92c24 0 34 18 41 64 6 36-23 46-41 20l-9-12H83l-9 12c-18 26-47 16-41-20 7-46 17-64 41-64z" fill="#7C5CF5"/>
      <path d="M72 95v28M58 109h28" stroke="#fff" stroke-width="11"/>
      <circle cx="168" cy="95" r="7" fill="#FFC233"/><circle cx="182" cy="109" r="7" fill="#FF7A8A"/>
      <circle cx="168" cy="123" r="7" fill="#4BE0AC"/><circle cx="154" cy="109" r="7" fill="#7CCBFF"/>
      <g fill="#CFC2FF" stroke="#3E2A8C" stroke-width="5"><circle cx="102" cy="130" r="9"/><circle cx="138" cy="130" r="9"/></g>
      <path d="M106 96h7M127 96h7" stroke="#CFC2FF" stroke-width="6"/>
      <path d="M110 58q10-8 20 0M101 47q19-15 38 0" fill="none" stroke="#A48DFA" stroke-width="5"/>`,
  },
  "mountain-bike": {
    backgroundColor: "#D5F5E5",
    shapes: `
      <path d="M0 190L78 52l46 74 36-54 80 118z" fill="#B3E8CE"/>
      <path d="M78 52L61 82l12-5 7 9 7-9 10 5zM160 72l-14 21 10-3 5 6 5-6 8 3z" fill="#fff"/>
      <rect y="186" width="240" height="54" fill="#96DDB9"/>
      <g fill="#fff" fill-opacity=".6" stroke="#26324F" stroke-width="9"><circle cx="64" cy="154" r="33"/><circle cx="176" cy="154" r="33"/></g>
      <path d="M36 154h56M64 126v56M44 134l40 40M84 134l-40 40M148 154h56M176 126v56M156 134l40 40M196 134l-40 40" stroke="#93A1BD" stroke-width="1.5"/>
      <path d="M99 112l-5-17M176 154l-21-68 16-5" fill="none" stroke="#26324F" stroke-width="6"/>
      <path d="M64 154l36-38 60-12-47 52zM100 116l13 40" fill="none" stroke="#FF5C4D" stroke-width="8"/>
      <path d="M164 116l7 22" stroke="#FFC233" stroke-width="9"/><path d="M82 92l25 2" stroke="#26324F" stroke-width="9"/>
      <circle cx="113" cy="156" r="10" fill="#FFC233"/>
      <path d="M113 156l8 16m-6 0h13" fill="none" stroke="#26324F" stroke-width="5"/>
      <circle cx="64" cy="154" r="5" fill="#26324F"/><circle cx="176" cy="154" r="5" fill="#26324F"/>`,
  },
  "toy-rocket": {
    backgroundColor: "#D9DFFF",
    shapes: `
      <g transform="rotate(40 120 120)">
        <path d="M104 172c-6 20 6 34 16 48 10-14 22-28 16-48z" fill="#FF9A3D"/>
        <path d="M112 172c-3 12 3 21 8 29 5-8 11-17 8-29z" fill="#FFE066"/>
        <path d="M94 120c-22 12-28 34-26 60l32-20zM146 120c22 12 28 34 26 60l-32-20z" fill="#FF5C6C"/>
        <rect x="102" y="158" width="36" height="16" rx="5" fill="#3B4A7A"/>
        <path d="M120 22c-38 32-42 88-24 142h48c18-54 14-110-24-142z" fill="#fff"/>
        <path d="M120 22c22 36 24 88 12 142h12c18-54 14-110-24-142z" fill="#CBD3F2"/>
        <path d="M120 22c-13 11-22 25-27 41q27 8 54 0c-5-16-14-30-27-41z" fill="#FF5C6C"/>
        <circle cx="120" cy="98" r="16" fill="#6FD0FF" stroke="#3B4A7A" stroke-width="6"/>
        <path d="M112 97q1-6 7-7" fill="none" stroke="#fff" stroke-width="3"/>
        <path d="M120 136v40" stroke="#E5425A" stroke-width="8"/>
      </g>
      <path d="M62 48l4 11 11 4-11 4-4 11-4-11-11-4 11-4zM184 150l3 9 9 3-9 3-3 9-3-9-9-3 9-3z" fill="#FFC233"/>
      <path d="M102 42h.1M198 120h.1M154 196h.1" stroke="#8E9BF0" stroke-width="7"/>`,
  },
  headphones: {
    backgroundColor: "#FFF0C7",
    shapes: `
      <ellipse cx="120" cy="202" rx="62" ry="6" fill="#F5DC9A"/>
      <path d="M56 142v-26a64 64 0 0 1 128 0v26" fill="none" stroke="#26324F" stroke-width="9"/>
      <path d="M71 75a64 64 0 0 1 98 0" fill="none" stroke="#14B8A6" stroke-width="19"/>
      <rect x="42" y="126" width="42" height="58" rx="20" fill="#14B8A6"/><rect x="156" y="126" width="42" height="58" rx="20" fill="#14B8A6"/>
      <rect x="68" y="118" width="22" height="74" rx="11" fill="#26324F"/><rect x="150" y="118" width="22" height="74" rx="11" fill="#26324F"/>
      <path d="M54 146v18M186 146v18" stroke="#99F0E2" stroke-width="5"/>
      <path d="M114 152v-34l22-6v34" fill="none" stroke="#FF5C8A" stroke-width="5"/>
      <circle cx="108" cy="153" r="8" fill="#FF5C8A"/><circle cx="130" cy="147" r="8" fill="#FF5C8A"/>`,
  },
  "dragon-book": {
    backgroundColor: "#FFE4D1",
    shapes: `
      <g transform="rotate(-7 120 120)">
        <rect x="58" y="48" width="124" height="154" rx="12" fill="#43289B"/>
        <path d="M72 183h110v13H72a6 6 0 0 1 0-13z" fill="#FFF8E8"/>
        <rect x="58" y="38" width="126" height="146" rx="10" fill="#6D4AE0"/><path d="M68 38h7v146H58V48q0-10 10-10z" fill="#43289B"/>
        <circle cx="129" cy="98" r="44" fill="#FFD966"/>
        <path d="M116 112L90 76l-4 30 9-2 3 12z" fill="#FF6B6B"/>
        <path d="M122 78l-4-16 13 10zM132 72l2-14 8 15z" fill="#FF6B6B"/>
        <path d="M119 90c0-24 28-24 32-9 20 0 18 22 2 22h-11c10 20 4 38-18 38-18 0-34-4-40-20 10 6 18 6 22 0 4-10 13-14 13-31z" fill="#16B37E"/>
        <path d="M137 107c8 14 4 28-8 31-4-10 0-22 8-31z" fill="#B9F5D8"/>
        <circle cx="138" cy="85" r="5" fill="#fff"/><path d="M139 85h.1" stroke="#1F2B55" stroke-width="5"/>
        <path d="M157 88h.1M144 95q5 3 11 1" fill="none" stroke="#0B6B4B" stroke-width="2.5"/>
        <path d="M98 157h62M112 170h34" stroke="#fff" stroke-width="6"/>
        <path d="M88 52h.1M170 54h.1M174 136h.1" stroke="#FFD966" stroke-width="5"/>
      </g>`,
  },
  skateboard: {
    backgroundColor: "#D2F4F7",
    shapes: `
      <g transform="rotate(42 120 120)">
        <rect x="92" y="20" width="56" height="200" rx="28" fill="#FF5C8A" stroke="#D63C6C" stroke-width="4"/>
        <path d="M94 96l52-14v62l-52 14z" fill="#6D4AE0"/>
        <path d="M126 96l-19 28h12l-5 21 20-30h-12z" fill="#FFE066"/>
        <rect x="111" y="50" width="18" height="24" rx="5" fill="#26324F"/><rect x="111" y="166" width="18" height="24" rx="5" fill="#26324F"/>
        <path d="M92 62h56M92 178h56" stroke="#E6EBF5" stroke-width="7"/>
        <g fill="#FFC233" stroke="#E8A10C" stroke-width="3">
          <rect x="79" y="49" width="17" height="26" rx="6"/><rect x="144" y="49" width="17" height="26" rx="6"/>
          <rect x="79" y="165" width="17" height="26" rx="6"/><rect x="144" y="165" width="17" height="26" rx="6"/>
        </g>
      </g>
      <path d="M50 104l26-29M62 66l14-15M164 166l26-29M166 188l13-14" stroke="#7FD6DE" stroke-width="6"/>`,
  },
};
