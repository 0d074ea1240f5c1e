export interface LicensedWork {
  name: string;
  licence: keyof typeof LICENCE_TEXTS;
  copyright: string;
}

/** The MIT and BSD licences must be reproduced. The two long ones are cited. */
export const LICENCE_TEXTS = {
  MIT: `Permission is hereby granted, free of charge, to any person obtaining a copy of this software and associated documentation files (the "Software"), to deal in the Software without restriction, including without limitation the rights to use, copy, modify, merge, publish, distribute, sublicense, and/or sell copies of the Software, and to permit persons to whom the Software is furnished to do so, subject to the following conditions:

The above copyright notice and this permission notice shall be included in all copies or substantial portions of the Software.

THE SOFTWARE IS PROVIDED "AS IS", WITHOUT WARRANTY OF ANY KIND, EXPRESS OR IMPLIED, INCLUDING BUT NOT LIMITED TO THE WARRANTIES OF MERCHANTABILITY, FITNESS FOR A PARTICULAR PURPOSE AND NONINFRINGEMENT. IN NO EVENT SHALL THE AUTHORS OR COPYRIGHT HOLDERS BE LIABLE FOR ANY CLAIM, DAMAGES OR OTHER LIABILITY, WHETHER IN AN ACTION OF CONTRACT, TORT OR OTHERWISE, ARISING FROM, OUT OF OR IN CONNECTION WITH THE SOFTWARE OR THE USE OR OTHER DEALINGS IN THE SOFTWARE.`,
  'BSD-3-Clause': `Redistribution and use in source and binary forms, with or without modification, are permitted provided that the following conditions are met:
* Redistributions of source code must retain the above copyright notice, this list of conditions and the following disclaimer.
* Redistributions in binary form must reproduce the above copyright notice, this list of conditions and the following disclaimer in the documentation and/or other materials provided with the distribution.
* The names of any contributors may not be used to endorse or promote products derived from this software without specific prior written permission.

THIS SOFTWARE IS PROVIDED BY THE COPYRIGHT HOLDERS AND CONTRIBUTORS "AS IS" AND ANY EXPRESS OR IMPLIED WARRANTIES, INCLUDING, BUT NOT LIMITED TO, THE IMPLIED WARRANTIES OF MERCHANTABILITY AND FITNESS FOR A PARTICULAR PURPOSE ARE DISCLAIMED. IN NO EVENT SHALL THE COPYRIGHT HOLDERS AND CONTRIBUTORS BE LIABLE FOR ANY DIRECT, INDIRECT, INCIDENTAL, SPECIAL, EXEMPLARY, OR CONSEQUENTIAL DAMAGES (INCLUDING, BUT NOT LIMITED TO, PROCUREMENT OF SUBSTITUTE GOODS OR SERVICES; LOSS OF USE, DATA, OR PROFITS; OR BUSINESS INTERRUPTION) HOWEVER CAUSED AND ON ANY THEORY OF LIABILITY, WHETHER IN CONTRACT, STRICT LIABILITY, OR TORT (INCLUDING NEGLIGENCE OR OTHERWISE) ARISING IN ANY WAY OUT OF THE USE OF THIS SOFTWARE, EVEN IF ADVISED OF THE POSSIBILITY OF SUCH DAMAGE.`,
  'Apache-2.0':
    'Licensed under the Apache License, Version 2.0: https://www.apache.org/licenses/LICENSE-2.0',
  'OFL-1.1': 'Licensed under the SIL Open Font License, Version 1.1: https://openfontlicense.org',
};

const META = 'Meta Platforms, Inc. and affiliates';
const FACEBOOK = '2015-present Facebook, Inc.';
const REACT_NAVIGATION = '2017 React Navigation Contributors';

/** Every runtime dependency in package.json, and the two fonts. */
export const LICENSED_WORKS: LicensedWork[] = [
  { name: 'react', licence: 'MIT', copyright: META },
  { name: 'react-native', licence: 'MIT', copyright: META },
  { name: '@react-native-async-storage/async-storage', licence: 'MIT', copyright: FACEBOOK },
  { name: '@react-native-clipboard/clipboard', licence: 'MIT', copyright: FACEBOOK },
  {
    name: '@react-native-vector-icons/material-design-icons',
    licence: 'MIT',
    copyright: '2015 Joel Arvidsson',
  },
  { name: '@react-navigation/bottom-tabs', licence: 'MIT', copyright: REACT_NAVIGATION },
  { name: '@react-navigation/native', licence: 'MIT', copyright: REACT_NAVIGATION },
  { name: '@react-navigation/native-stack', licence: 'MIT', copyright: REACT_NAVIGATION },
  { name: '@tanstack/react-query', licence: 'MIT', copyright: '2021-present Tanner Linsley' },
  { name: 'i18next', licence: 'MIT', copyright: '2011-present i18next' },
  {
    name: 'joi',
    licence: 'BSD-3-Clause',
    copyright: '2012-2022 Project contributors and Sideway Inc., 2012-2014 Walmart',
  },
  { name: 'react-hook-form', licence: 'MIT', copyright: '2019-present Beier (Bill) Luo' },
  { name: 'react-i18next', licence: 'MIT', copyright: '2015-present i18next' },
  { name: 'react-native-gesture-handler', licence: 'MIT', copyright: '2016 Software Mansion' },
  { name: 'react-native-haptic-feedback', licence: 'MIT', copyright: '2018 Michael Kuczera' },
  { name: 'react-native-keychain', licence: 'MIT', copyright: '2015 Joel Arvidsson' },
  { name: 'react-native-safe-area-context', licence: 'MIT', copyright: '2019 Th3rd Wave' },
  { name: 'react-native-screens', licence: 'MIT', copyright: '2018 Software Mansion' },
  { name: 'react-native-vision-camera', licence: 'MIT', copyright: 'Marc Rousavy' },
  { name: 'Inter', licence: 'OFL-1.1', copyright: '2020 The Inter Project Authors' },
  { name: 'Material Design Icons', licence: 'Apache-2.0', copyright: 'Pictogrammers' },
];
